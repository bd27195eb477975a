import type { Account, SharedTag } from '@save-search/contract';
import type { TFunction } from 'i18next';

export function describeTagOwner({ ownerEmail }: SharedTag, account: Account, t: TFunction): string {
  return ownerEmail === account.email
    ? t('sharing.sharedTag.sharedByYou')
    : t('sharing.sharedTag.sharedBy', { email: ownerEmail });
}
