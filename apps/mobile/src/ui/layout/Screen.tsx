import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { useToastClearance } from '../toast/ToastProvider';
import { BottomFade } from './BottomFade';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  /** A `Header`, and anything else that stays above the content. */
  header?: ReactNode;
  /**
   * `scroll` puts the children in a scroll view with the screen margin and a 12-point gap. `fill` gives them the
   * whole area, for a virtualized list that pads its own end with `useBottomInset`.
   */
  layout?: 'scroll' | 'fill';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the end of the content, which leaves `FLOATING_BAR_CLEARANCE` for it. */
  floatingBar?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: ScrollViewProps['contentContainerStyle'];
  children?: ReactNode;
}

export const FLOATING_BAR_CLEARANCE = sizes.floatingBar + spacing.xl;

export function Screen({
  header,
  layout = 'scroll',
  footer,
  floatingBar,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentEndPadding = (footer ? spacing.md : bottomInset) + (floatingBar ? FLOATING_BAR_CLEARANCE : 0);
  const measureBar = useToastClearance({ isEnabled: isFocused && Boolean(footer || floatingBar) });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />}
      <View style={[styles.fill, { marginTop: insets.top, marginHorizontal: Math.max(insets.left, insets.right) }]}>
        {header}
        <View style={styles.fill}>
          {layout === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.content, { paddingBottom: contentEndPadding }, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <BottomFade height={contentEndPadding} />
        </View>
        {footer ? (
          <View onLayout={measureBar} style={[styles.footer, { marginBottom: bottomInset }]}>
            {footer}
          </View>
        ) : null}
        {floatingBar ? (
          <View onLayout={measureBar} style={[styles.floatingBar, { bottom: bottomInset }]}>
            {floatingBar}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
  floatingBar: { position: 'absolute', start: sizes.screenMargin, end: sizes.screenMargin, pointerEvents: 'box-none' },
}));
