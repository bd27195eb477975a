import { countShareableItems, createTagShareEndpoint, emailSchema, type Tag } from '@save-search/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { PromptSheet } from '../../../ui';
import { useSharingMutation } from '../useSharingMutation';

interface InvitePersonSheetProps {
  tag: Tag;
  isVisible: boolean;
  onClose: () => void;
}

export function InvitePersonSheet({ tag, ...sheetProps }: InvitePersonSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const createShare = useSharingMutation(createTagShareEndpoint);
  const confirmedItemCount = countShareableItems(tag);

  function validateEmail(value: string): string | null {
    const { data: email } = emailSchema.safeParse(value);
    return email && email !== account.email ? null : t('sharing.invite.invalid');
  }

  return (
    <PromptSheet
      {...sheetProps}
      title={t('sharing.tag.invite')}
      field={{
        label: t('sharing.invite.field'),
        hint: t('sharing.invite.hint', { count: confirmedItemCount, name: tag.name }),
        icon: Mail,
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
        returnKeyType: 'send',
      }}
      validateValue={validateEmail}
      submitLabel={t('sharing.invite.submit')}
      onSubmit={(email) =>
        createShare.mutateAsync({
          params: { id: tag.id },
          body: { audience: { mode: 'people', email }, confirmedItemCount },
        })
      }
    />
  );
}
