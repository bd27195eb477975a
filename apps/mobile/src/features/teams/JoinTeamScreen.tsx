import { useNavigation } from '@react-navigation/native';
import { getTeamInviteEndpoint, joinTeamEndpoint, type TeamInvite } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../data/api/errors';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { useDevice } from '../../device/DeviceProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useDrawerNavigation } from '../../navigation/useDrawerNavigation';
import {
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  ErrorState,
  Header,
  Hero,
  Illustration,
  ListRow,
  ListSection,
  RowListSkeleton,
  Screen,
  Skeleton,
  SkeletonBlock,
  useToast,
} from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';

export function JoinTeamScreen({ route: { params } }: ScreenProps<'JoinTeam'>): ReactElement {
  const { data: invite, error, refetch } = useEndpointQuery(getTeamInviteEndpoint, { params }, { gcTime: 0 });

  if (hasErrorCode(error, 'not_found')) {
    return <InvalidInvite />;
  }
  if (!invite) {
    return (
      <Screen header={<Header leading="close" />}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <InviteSkeleton />}
      </Screen>
    );
  }
  return <Invitation invite={invite} inviteToken={params.inviteToken} />;
}

function Invitation({ invite, inviteToken }: { invite: TeamInvite; inviteToken: string }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const openDrawerScreen = useDrawerNavigation();
  const showToast = useToast();
  const joinTeam = useSharingMutation(joinTeamEndpoint);
  const name = invite.teamName;
  const wasMember = invite.isMember && joinTeam.isIdle;
  const openTeam = (): void => openDrawerScreen({ screen: 'Team', params: { teamId: invite.teamId } });

  function confirmMembership(): void {
    haptics.triggerFeedback('success');
    showToast({ message: t('teams.join.done', { name }) });
    openTeam();
  }

  const joinButtons = (
    <>
      <ErrorBanner error={joinTeam.error} />
      <Button
        label={t('teams.join.submit')}
        isLoading={joinTeam.isPending}
        onPress={() => joinTeam.mutate({ params: { inviteToken } }, { onSuccess: confirmMembership })}
      />
      <Button variant="plain" size="medium" label={t('teams.join.decline')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen
      header={<Header leading="close" />}
      footer={wasMember ? <Button label={t('teams.join.open')} onPress={openTeam} /> : joinButtons}
    >
      <Hero
        icon={Users}
        tone="link"
        title={wasMember ? t('teams.join.memberTitle', { name }) : t('teams.join.title', { name })}
        message={
          wasMember
            ? t('teams.memberCount', { count: invite.memberCount })
            : t('teams.join.message', { email: invite.ownerEmail })
        }
      />
      <ListSection>
        <ListRow icon={Hash} tone="photo" title={t('teams.join.view')} subtitle={t('teams.join.viewDetail')} />
        <ListRow icon={Plus} tone="voice" title={t('teams.join.add')} subtitle={t('teams.join.addDetail')} />
        <ListRow icon={Lock} title={t('teams.join.privacy')} subtitle={t('teams.join.privacyDetail')} />
      </ListSection>
    </Screen>
  );
}

function InvalidInvite(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<Header leading="close" />}>
      <EmptyState
        illustration={<Illustration icon={Unlink} tone="warning" />}
        title={t('teams.join.expiredTitle')}
        message={t('teams.join.expiredMessage')}
        action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

function InviteSkeleton(): ReactElement {
  return (
    <Column gap="xl">
      <Skeleton>
        <Column align="center" gap="lg">
          <SkeletonBlock width={72} height={72} radius={22} />
          <SkeletonBlock width="50%" height={30} />
          <SkeletonBlock width="75%" />
        </Column>
      </Skeleton>
      <RowListSkeleton count={3} />
    </Column>
  );
}
