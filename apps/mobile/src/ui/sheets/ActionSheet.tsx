import type { ToneName } from '@save-search/design';
import type { ReactElement } from 'react';
import type { Action } from '../layout/ActionBar';
import { ListRow } from '../layout/ListRow';
import { ListSection } from '../layout/ListSection';
import { Sheet } from './Sheet';

interface ActionSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  /** `onClose` is called before the chosen action's `onPress`. */
  actions: readonly (Omit<Action, 'isLoading'> & { tone?: ToneName })[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {actions.map(({ label, icon, tone, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={tone}
            variant={isDestructive ? 'danger' : 'regular'}
            indicator={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
