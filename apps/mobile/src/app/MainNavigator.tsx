import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDuplicateToast } from '../features/addItem/useDuplicateToast';
import { DrawerContent } from '../features/drawer/DrawerContent';
import { ImportScreen } from '../features/imports/ImportScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps';
import { usePushRegistration } from '../features/notifications/usePushRegistration';
import { AutomationsScreen } from '../features/receipts/AutomationsScreen';
import { RemindersScreen } from '../features/reminders/RemindersScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { TagsScreen } from '../features/tags/TagsScreen';
import { TeamScreen } from '../features/teams/TeamScreen';
import { TrashScreen } from '../features/trash/TrashScreen';
import type { DrawerParams } from '../navigation/routes';
import { radii, sizes, useTheme } from '../ui';
import { usePendingLink } from './links/usePendingLink';

const MAX_DRAWER_WIDTH = 308;

const Drawer = createDrawerNavigator<DrawerParams>();

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

/** Stays mounted from the end of onboarding until sign-out. */
export function MainNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  usePendingLink();
  usePushRegistration();
  useNotificationTaps();
  useDuplicateToast();

  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('drawer.close'),
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width - sizes.touchTarget),
          borderTopEndRadius: radii.sheet,
          borderBottomEndRadius: radii.sheet,
        },
      }}
    >
      <Drawer.Screen name="Library" component={LibraryScreen} />
      <Drawer.Screen name="Tags" component={TagsScreen} />
      <Drawer.Screen name="Reminders" component={RemindersScreen} />
      <Drawer.Screen name="Automations" component={AutomationsScreen} />
      <Drawer.Screen name="Team" component={TeamScreen} />
      <Drawer.Screen name="Import" component={ImportScreen} />
      <Drawer.Screen name="Trash" component={TrashScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
