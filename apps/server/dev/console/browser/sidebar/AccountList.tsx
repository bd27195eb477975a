import { Check, Sparkles, UserRound } from 'lucide-preact';
import type { VNode } from 'preact';
import type { DemoUser } from '../../../demo/demoTypes.ts';
import { ErrorMessage } from '../controls.tsx';
import { PLAN_NAMES } from '../labels.ts';
import { useAction } from '../useAction.ts';
import { SidebarRow } from './SidebarRow.tsx';

const PLAN_APPEARANCES = {
  premium: { icon: Sparkles, tone: 'warning' },
  free: { icon: UserRound, tone: 'link' },
} as const;

interface AccountListProps {
  accounts: DemoUser[];
  signedInEmail: string | undefined;
  onSignIn(account: DemoUser): Promise<void>;
}

export function AccountList({ accounts, signedInEmail, onSignIn }: AccountListProps): VNode {
  const { errorMessage, runAction } = useAction();

  return (
    <section aria-label="Demo users">
      <h2 class="section-title">Demo users</h2>
      <div class="row-group">
        {accounts.map((account) => (
          <SidebarRow
            key={account.email}
            {...PLAN_APPEARANCES[account.plan]}
            title={PLAN_NAMES[account.plan]}
            subtitle={account.email}
            onClick={() => runAction(() => onSignIn(account))}
          >
            {account.email === signedInEmail ? (
              <span class="signed-in-mark" role="img" aria-label="Signed in">
                <Check size={16} strokeWidth={3} />
              </span>
            ) : (
              <span class="sign-in-label">Sign in</span>
            )}
          </SidebarRow>
        ))}
      </div>
      <ErrorMessage prefix="Couldn’t sign in" message={errorMessage} />
    </section>
  );
}
