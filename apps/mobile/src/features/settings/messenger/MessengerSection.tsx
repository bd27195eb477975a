import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../data/hooks/useAccount';
import { ListSection } from '../../../ui';
import { DigestRow } from './DigestRow';
import { DigestTimeRow } from './DigestTimeRow';
import { MessengerLinkRow } from './MessengerLinkRow';

export function MessengerSection(): ReactElement {
  const { t } = useTranslation();
  const { digestEnabled, isMessengerLinked } = useAccount();
  const footnote = digestEnabled && !isMessengerLinked ? t('settings.digest.withoutMessenger') : undefined;

  return (
    <ListSection title={t('settings.sections.messenger')} footnote={footnote}>
      <MessengerLinkRow />
      <DigestRow />
      {digestEnabled && <DigestTimeRow />}
    </ListSection>
  );
}
