import type { Team } from '@save-search/contract';
import type { ReactElement } from 'react';
import { Chip, ChipBar } from '../../ui';

interface TeamChipsProps {
  teams: Pick<Team, 'id' | 'name'>[];
  selectedTeamId: string | undefined;
  onSelect: (teamId: string) => void;
}

export function TeamChips({ teams, selectedTeamId, onSelect }: TeamChipsProps): ReactElement {
  return (
    <ChipBar>
      {teams.map(({ id, name }) => (
        <Chip key={id} label={name} isActive={id === selectedTeamId} onPress={() => onSelect(id)} />
      ))}
    </ChipBar>
  );
}
