import { listTagsEndpoint, type SharedTag, type Tag, type Team } from '@save-search/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { ListRow, ListSection, useErrorToast } from '../../ui';
import { describeTagOwner } from '../sharing/describeTagOwner';
import { StartSharingSheet } from '../sharing/owner/StartSharingSheet';
import { SharedTagRow } from '../sharing/SharedTagRow';
import { TagChooserSheet } from '../tags/TagChooserSheet';

export function TeamTagSection({ team, sharedTags }: { team: Team; sharedTags: SharedTag[] }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const showError = useErrorToast();
  const tagsQuery = useEndpointQuery(listTagsEndpoint, {});
  const ownTags = tagsQuery.data?.tags ?? [];
  const [visibleSheet, setVisibleSheet] = useState<'chooser' | 'confirmation' | null>(null);
  const [chosenTagId, setChosenTagId] = useState<string | null>(null);
  const chosenTag = ownTags.find((tag) => tag.id === chosenTagId);
  const closeSheet = (): void => setVisibleSheet(null);

  function chooseTag(tag: Tag): void {
    setChosenTagId(tag.id);
    setVisibleSheet('confirmation');
  }

  return (
    <>
      <ListSection title={t('teams.tags.title')}>
        {sharedTags.map((tag) => (
          <SharedTagRow key={tag.id} tag={tag} teamId={team.id} subtitle={describeTagOwner(tag, account, t)} />
        ))}
        <ListRow
          icon={Plus}
          title={t('teams.tags.share')}
          subtitle={t('sharing.tag.teamAccess')}
          isLoading={tagsQuery.isPending}
          onPress={() => (tagsQuery.isLoadingError ? showError(tagsQuery.error) : setVisibleSheet('chooser'))}
        />
      </ListSection>
      <TagChooserSheet
        title={t('teams.tags.share')}
        isVisible={visibleSheet === 'chooser'}
        onClose={closeSheet}
        tags={ownTags.filter((tag) => !sharedTags.some((sharedTag) => sharedTag.id === tag.id))}
        onChoose={chooseTag}
      />
      {chosenTag && (
        <StartSharingSheet
          tag={chosenTag}
          team={team}
          isVisible={visibleSheet === 'confirmation'}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
