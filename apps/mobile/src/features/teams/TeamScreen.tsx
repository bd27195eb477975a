import { createTeamEndpoint, listTeamsEndpoint, type Team } from '@save-search/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import type { ScreenProps } from '../../navigation/routes';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';
import {
  Banner,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Illustration,
  radii,
  RefreshControl,
  RowListSkeleton,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../ui';
import { SectionPlaceholder } from '../sharing/SectionPlaceholder';
import { TeamChips } from '../sharing/TeamChips';
import { useSharedTags } from '../sharing/useSharedTags';
import { useSharingMutation } from '../sharing/useSharingMutation';
import { MemberSection } from './MemberSection';
import { MemberActions, OwnerActions } from './TeamActions';
import { TeamCard } from './TeamCard';
import { TeamNameSheet } from './TeamNameSheet';
import { TeamTagSection } from './TeamTagSection';

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const openDrawerScreen = useDrawerNavigation();
  const refreshLibrary = useRefreshLibrary();
  const teamsQuery = useEndpointQuery(listTeamsEndpoint, {});
  const createTeam = useSharingMutation(createTeamEndpoint);
  const [isCreating, setIsCreating] = useState(false);

  const teams = teamsQuery.data?.teams ?? [];
  const team = teams.find(({ id }) => id === route.params?.teamId) ?? teams[0];
  const selectTeam = (teamId: string): void => openDrawerScreen({ screen: 'Team', params: { teamId } });
  const createAction = { icon: Plus, label: t('teams.create'), onPress: () => setIsCreating(true) };

  return (
    <Screen
      refreshControl={<RefreshControl onRefresh={refreshLibrary.mutateAsync} />}
      header={
        <>
          <Header leading="menu" title={t('drawer.team')} actions={team && <IconButton {...createAction} />} />
          {teams.length > 1 && <TeamChips teams={teams} selectedTeamId={team?.id} onSelect={selectTeam} />}
        </>
      }
    >
      {teamsQuery.isPending && <TeamSkeleton />}
      {teamsQuery.isLoadingError && <ErrorState error={teamsQuery.error} onRetry={teamsQuery.refetch} />}
      {teamsQuery.data && !team && (
        <EmptyState
          illustration={<Illustration icon={Users} tone="link" />}
          title={t('teams.empty.title')}
          message={t('teams.empty.message')}
          action={createAction}
        />
      )}
      {team && <TeamDetails key={team.id} team={team} />}
      <TeamNameSheet
        title={t('teams.create')}
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
        submitLabel={t('teams.createSubmit')}
        onSubmit={(name) => createTeam.mutateAsync({ body: { name } }).then(({ id }) => selectTeam(id))}
      />
    </Screen>
  );
}

function TeamSkeleton(): ReactElement {
  return (
    <>
      <Skeleton>
        <SkeletonBlock height={200} radius={radii.card} />
      </Skeleton>
      <RowListSkeleton count={3} />
    </>
  );
}

function TeamDetails({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { sharedTags: allSharedTags, query } = useSharedTags();
  const sharedTags = allSharedTags.filter((tag) => tag.teams.some(({ id }) => id === team.id));

  return (
    <>
      {isOffline && <Banner icon={CloudOff} message={t('teams.offline')} />}
      <TeamCard team={team} tagCount={sharedTags.length} />
      <MemberSection team={team} />
      {query.data ? <TeamTagSection team={team} sharedTags={sharedTags} /> : <SectionPlaceholder query={query} />}
      {team.role === 'owner' ? <OwnerActions team={team} /> : <MemberActions team={team} />}
    </>
  );
}
