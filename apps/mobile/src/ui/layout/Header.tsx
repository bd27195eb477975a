import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { sizes, spacing } from '../theme/tokens';

const LEADING_BUTTONS = {
  menu: { icon: Menu, labelKey: 'common.openMenu' },
  back: { icon: ChevronLeft, labelKey: 'common.back' },
  close: { icon: X, labelKey: 'common.close' },
} as const;

interface HeaderProps {
  leading: keyof typeof LEADING_BUTTONS;
  /** Replaces the default action, which opens the drawer or goes back. */
  onLeadingPress?: () => void;
  title?: string;
  /** `IconButton` elements at the end of the header. */
  actions?: ReactNode;
  /** Shown in the title's position, such as a search field. */
  children?: ReactNode;
}

/** The margins, two buttons and their gaps. */
const CONTROLS_WIDTH = 144;
const SCREEN_TITLE_CHARACTER_WIDTH = 18;

export function Header({ leading, onLeadingPress, title, actions, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { icon, labelKey } = LEADING_BUTTONS[leading];
  const maxLargeTitleLength = (width - CONTROLS_WIDTH) / SCREEN_TITLE_CHARACTER_WIDTH;

  function runDefaultAction(): void {
    if (leading === 'menu') {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return (
    <Row gap="md" style={styles.header}>
      <IconButton icon={icon} label={t(labelKey)} onPress={onLeadingPress ?? runDefaultAction} />
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant={title.length > maxLargeTitleLength ? 'title' : 'screenTitle'}
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
          >
            {title}
          </Text>
        ) : null}
        {children}
      </Column>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm } });
