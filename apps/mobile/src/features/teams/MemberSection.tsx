import { removeTeamMemberEndpoint, type Team, type TeamMember } from '@save-search/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Avatar, Badge, IconButton, ListRow, ListSection, RequestSheet, useFormatter } from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';

export function MemberSection({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatShortDate } = useFormatter();
  const removeMember = useSharingMutation(removeTeamMemberEndpoint);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function startRemoval(member: TeamMember): void {
    setSelectedMember(member);
    setIsConfirming(true);
  }

  function describeMember({ userId, joinedAt }: TeamMember): string {
    return userId === account.id
      ? t('teams.members.you')
      : t('teams.members.since', { date: formatShortDate(joinedAt) });
  }

  return (
    <>
      <ListSection title={t('teams.members.title')}>
        {team.members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar name={member.email} />}
            title={member.email}
            maxTitleLineCount={1}
            subtitle={describeMember(member)}
            badge={member.role === 'owner' && <Badge label={t('teams.members.owner')} />}
            control={
              team.role === 'owner' &&
              member.role !== 'owner' && (
                <IconButton
                  variant="plain"
                  icon={UserMinus}
                  label={t('common.removeNamed', { name: member.email })}
                  onPress={() => startRemoval(member)}
                />
              )
            }
          />
        ))}
      </ListSection>
      {selectedMember && (
        <RequestSheet
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('teams.members.removeTitle')}
          message={t('teams.members.removeMessage', { email: selectedMember.email })}
          confirmLabel={t('teams.members.removeConfirm')}
          successMessage={t('teams.members.removed')}
          onConfirm={() => removeMember.mutateAsync({ params: { id: team.id, userId: selectedMember.userId } })}
        />
      )}
    </>
  );
}
