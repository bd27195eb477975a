import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Icon } from '../primitives/Icon';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'value'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

const INDICATORS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** One choice inside a `ListSection`. */
export function OptionRow({ isSelected, onPress, role = 'radio', ...rowProps }: OptionRowProps): ReactElement {
  const { haptics } = useDevice();
  const { selected, unselected } = INDICATORS[role];

  function selectOption(): void {
    haptics.triggerFeedback('selection');
    onPress();
  }

  return (
    <ListRow
      {...rowProps}
      role={role}
      isChecked={isSelected}
      onPress={selectOption}
      indicator={
        <Icon icon={isSelected ? selected : unselected} size={22} color={isSelected ? 'accent' : 'secondary'} />
      }
    />
  );
}
