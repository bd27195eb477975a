import { useState, type ReactElement } from 'react';
import { useOptionalAccount } from '../../data/hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { SwitchAccountPrompt } from './SwitchAccountPrompt';
import { TokenRedemption } from './TokenRedemption';

/** Anyone can send the user a sign-in link, so one that could replace the current account needs confirmation. */
export function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactElement {
  const { token } = route.params;
  const account = useOptionalAccount();
  // Signing in sets the account, so only the one from before the link counts.
  const [initialAccount] = useState(account);
  const [confirmedToken, setConfirmedToken] = useState<string | null>(null);

  if (initialAccount && token !== confirmedToken) {
    return <SwitchAccountPrompt email={initialAccount.email} onConfirm={() => setConfirmedToken(token)} />;
  }
  return <TokenRedemption token={token} />;
}
