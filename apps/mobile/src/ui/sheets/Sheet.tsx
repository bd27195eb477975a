import { Portal } from '@gorhom/portal';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../layout/useBackButton';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { durations } from '../theme/tokens';
import { useHideToast } from '../toast/ToastProvider';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** True while the sheet is open and during its exit animation. Opening and closing both dismiss the keyboard. */
function useIsMounted({ isOpen }: { isOpen: boolean }): boolean {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    if (isOpen === isMounted) {
      return undefined;
    }
    Keyboard.dismiss();
    if (isOpen) {
      setIsMounted(true);
      return undefined;
    }
    const exitTimer = setTimeout(() => setIsMounted(false), durations.long);
    return () => clearTimeout(exitTimer);
  }, [isOpen, isMounted]);

  return isMounted;
}

/** A bottom sheet as tall as its content. It hides while another screen covers the one that renders it. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isOpen = useIsFocused() && props.isVisible;
  const theme = useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const portalKey = useId();
  const hideToast = useHideToast();
  const isMounted = useIsMounted({ isOpen });

  useBackButton({ isEnabled: isOpen, onPress: props.onClose });

  // An earlier toast would cover the sheet's buttons.
  useEffect(() => {
    if (props.isVisible) {
      hideToast();
    }
  }, [props.isVisible, hideToast]);

  if (!isMounted) {
    return null;
  }

  // The portal renders at the root, so the screen's own contexts are provided again. Its host renders all sheets
  // as one array: without `portalKey`, a sheet loses its state when an earlier one unmounts.
  return (
    <Portal>
      <NavigationContext key={portalKey} value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeProvider name={theme.name}>
            <SheetPanel {...props} isVisible={isOpen} />
          </ThemeProvider>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
