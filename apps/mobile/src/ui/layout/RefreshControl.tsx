import { useState, type ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps as NativeProps } from 'react-native';
import { useErrorToast } from '../states/useErrorMessage';
import { useTheme } from '../theme/ThemeProvider';

interface RefreshControlProps extends Omit<NativeProps, 'refreshing' | 'onRefresh'> {
  /** The indicator stays until the promise settles. A rejection is shown in a toast. */
  onRefresh: () => Promise<unknown>;
}

export function RefreshControl({ onRefresh, ...props }: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  const showError = useErrorToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    onRefresh()
      .catch(showError)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <NativeRefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.tones.accent.color]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
