import { getPublicTagPath, listTeamsEndpoint, type Tag, type TagShare, type Team } from '@save-search/contract';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';
import { useDevice } from '../../../device/DeviceProvider';
import { useDrawerNavigation } from '../../../navigation/useDrawerNavigation';
import { Avatar, Column, CopyField, IconButton, ListRow, ListSection, Row, Switch, useErrorToast } from '../../../ui';
import { PublicLinkRow } from '../../publicLinks/PublicLinkRow';
import { SectionPlaceholder } from '../SectionPlaceholder';

interface SectionProps {
  tag: Tag;
  onStart: (team?: Team) => void;
  /** `message` names what the audience of `shares` loses. */
  onStop: (shares: TagShare[], message: string) => void;
}

/** A tag has several links after a merge of tags that each had one. */
export function LinkSection({ tag, onStart, onStop }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const showError = useErrorToast();
  const shares = tag.shares.filter((share) => share.mode === 'link');
  const urls = shares.map(({ slug }) => device.serverUrl + getPublicTagPath(slug));

  return (
    <>
      <PublicLinkRow
        hasLink={shares.length > 0}
        onChange={(hasLink) => (hasLink ? onStart() : onStop(shares, t('sharing.tag.stopLink')))}
      />
      {urls.map((url) => (
        <Row key={url} gap="sm">
          <Column flex={1}>
            <CopyField value={url} copyLabel={t('sharing.link.copy')} />
          </Column>
          <IconButton
            icon={Share}
            color="accent"
            label={t('sharing.link.share')}
            onPress={() => device.share.shareUrl(url).catch(showError)}
          />
        </Row>
      ))}
    </>
  );
}

export function PeopleSection({ tag, onStart, onStop }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const shares = tag.shares.filter((share) => share.mode === 'people');

  return (
    <ListSection title={t('sharing.tag.people')}>
      {shares.map((share) => (
        <ListRow
          key={share.id}
          leading={<Avatar name={share.email} />}
          title={share.email}
          maxTitleLineCount={1}
          subtitle={t('sharing.tag.canView')}
          control={
            <IconButton
              variant="plain"
              icon={X}
              label={t('common.removeNamed', { name: share.email })}
              onPress={() => onStop([share], t('sharing.tag.stopPerson', { email: share.email }))}
            />
          }
        />
      ))}
      <ListRow icon={UserPlus} tone="voice" title={t('sharing.tag.invite')} onPress={() => onStart()} />
    </ListSection>
  );
}

export function TeamSection({ tag, onStart, onStop }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const openDrawerScreen = useDrawerNavigation();
  const teamsQuery = useEndpointQuery(listTeamsEndpoint, {});

  if (!teamsQuery.data) {
    return <SectionPlaceholder query={teamsQuery} />;
  }
  return (
    <ListSection title={t('sharing.tag.teams')} footnote={t('sharing.tag.privacy')}>
      {teamsQuery.data.teams.map((team) => {
        const shares = tag.shares.filter((share) => share.mode === 'team' && share.teamId === team.id);
        const stopMessage = t('sharing.tag.stopTeam', { team: team.name });
        return (
          <ListRow
            key={team.id}
            icon={Users}
            tone="link"
            title={team.name}
            subtitle={t('sharing.tag.teamAccess')}
            control={
              <Switch
                label={team.name}
                value={shares.length > 0}
                onChange={(isShared) => (isShared ? onStart(team) : onStop(shares, stopMessage))}
              />
            }
          />
        );
      })}
      {teamsQuery.data.teams.length === 0 && (
        <ListRow
          icon={Users}
          tone="link"
          title={t('teams.create')}
          onPress={() => openDrawerScreen({ screen: 'Team' })}
        />
      )}
    </ListSection>
  );
}
