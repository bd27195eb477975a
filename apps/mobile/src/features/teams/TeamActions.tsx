import { deleteTeamEndpoint, leaveTeamEndpoint, renameTeamEndpoint, type Team } from '@save-search/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, RequestSheet } from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';
import { TeamNameSheet } from './TeamNameSheet';

export function OwnerActions({ team: { id, name } }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const renameTeam = useSharingMutation(renameTeamEndpoint);
  const deleteTeam = useSharingMutation(deleteTeamEndpoint);
  const [visibleSheet, setVisibleSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <>
      <ListSection>
        <ListRow icon={Pencil} tone="link" title={t('teams.rename')} onPress={() => setVisibleSheet('rename')} />
        <ListRow
          variant="danger"
          icon={Trash2}
          title={t('teams.delete.action')}
          indicator={null}
          onPress={() => setVisibleSheet('delete')}
        />
      </ListSection>
      <TeamNameSheet
        title={t('teams.rename')}
        isVisible={visibleSheet === 'rename'}
        onClose={closeSheet}
        initialValue={name}
        submitLabel={t('common.save')}
        onSubmit={(newName) => renameTeam.mutateAsync({ params: { id }, body: { name: newName } })}
      />
      <RequestSheet
        isVisible={visibleSheet === 'delete'}
        onClose={closeSheet}
        title={t('teams.delete.title', { name })}
        message={t('teams.delete.message')}
        confirmLabel={t('teams.delete.action')}
        successMessage={t('teams.delete.done')}
        onConfirm={() => deleteTeam.mutateAsync({ params: { id } })}
      />
    </>
  );
}

export function MemberActions({ team: { id, name } }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const leaveTeam = useSharingMutation(leaveTeamEndpoint);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListSection>
        <ListRow
          variant="danger"
          icon={LogOut}
          title={t('teams.leave.action')}
          indicator={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('teams.leave.title', { name })}
        message={t('teams.leave.message')}
        confirmLabel={t('teams.leave.action')}
        successMessage={t('teams.leave.done', { name })}
        onConfirm={() => leaveTeam.mutateAsync({ params: { id } })}
      />
    </>
  );
}
