import { countShareableItems, createTagShareEndpoint, type Audience, type Tag, type Team } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestSheet } from '../../../ui';
import { useSharingMutation } from '../useSharingMutation';

interface StartSharingSheetProps {
  tag: Tag;
  /** Without a team, the tag is shared by link. */
  team?: Team;
  isVisible: boolean;
  onClose: () => void;
}

export function StartSharingSheet({ tag, team, ...sheetProps }: StartSharingSheetProps): ReactElement {
  const { t } = useTranslation();
  const createShare = useSharingMutation(createTagShareEndpoint);
  const { id, name } = tag;
  const confirmedItemCount = countShareableItems(tag);
  const audience: Audience = team ? { mode: 'team', teamId: team.id } : { mode: 'link' };

  return (
    <RequestSheet
      {...sheetProps}
      variant="primary"
      title={t('sharing.tag.confirmTitle', { count: confirmedItemCount })}
      message={team ? t('sharing.tag.confirmTeam', { name, team: team.name }) : t('sharing.tag.confirmLink', { name })}
      confirmLabel={t('sharing.tag.confirm')}
      onConfirm={() => createShare.mutateAsync({ params: { id }, body: { audience, confirmedItemCount } })}
    />
  );
}
