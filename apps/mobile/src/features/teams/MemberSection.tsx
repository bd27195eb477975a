import { removeTeamMemberEndpoint, type Team, type TeamMember } from '@save-search/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../data/hooks/useAccount';
import { Avatar, Badge, IconButton, ListRow, ListSection, RequestSheet, useFormatter } from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';

export function MemberSection({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const removeMember = useSharingMutation(removeTeamMemberEndpoint);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function startRemoval(member: TeamMember): void {
    setSelectedMember(member);
    setIsConfirming(true);
  }

  return (
    <>
      <ListSection title={t('teams.members.title')}>
        {team.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isRemovable={team.role === 'owner' && member.role !== 'owner'}
            onRemove={() => startRemoval(member)}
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

interface MemberRowProps {
  member: TeamMember;
  isRemovable: boolean;
  onRemove: () => void;
}

function MemberRow({ member: { userId, email, role, joinedAt }, isRemovable, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const isCurrentUser = useAccount().id === userId;
  const removeLabel = t('common.removeNamed', { name: email });

  return (
    <ListRow
      leading={<Avatar name={email} />}
      title={email}
      maxTitleLineCount={1}
      subtitle={isCurrentUser ? t('teams.members.you') : t('teams.members.since', { date: formatShortDate(joinedAt) })}
      badge={role === 'owner' && <Badge label={t('teams.members.owner')} />}
      control={isRemovable && <IconButton variant="plain" icon={UserMinus} label={removeLabel} onPress={onRemove} />}
    />
  );
}
