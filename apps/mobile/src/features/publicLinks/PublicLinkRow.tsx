import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Switch } from '../../ui';

interface PublicLinkRowProps {
  hasLink: boolean;
  isDisabled?: boolean;
  onChange: (hasLink: boolean) => void;
}

export function PublicLinkRow({ hasLink, ...switchProps }: PublicLinkRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection>
      <ListRow
        variant="strong"
        icon={Globe}
        title={t('sharing.link.title')}
        subtitle={hasLink ? t('sharing.link.on') : t('sharing.link.off')}
        control={<Switch label={t('sharing.link.title')} value={hasLink} {...switchProps} />}
      />
    </ListSection>
  );
}
