import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../device/DeviceProvider';
import { useTheme, type Theme } from '../ui';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { monitoring } = useDevice();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const containerRef = useNavigationContainerRef();
  const reportedRouteKey = useRef<string>(undefined);

  function reportView(): void {
    const route = containerRef.getCurrentRoute();
    if (route && route.key !== reportedRouteKey.current) {
      reportedRouteKey.current = route.key;
      monitoring.startView(route.name);
    }
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      direction={theme.direction}
      onReady={reportView}
      onStateChange={reportView}
    >
      {children}
    </NavigationContainer>
  );
}

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    dark: name === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.tones.accent.color,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.tones.danger.color,
    },
  };
}
