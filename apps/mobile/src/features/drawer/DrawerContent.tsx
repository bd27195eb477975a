import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Hash from 'lucide-react-native/icons/hash';
import Import from 'lucide-react-native/icons/import';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../data/hooks/useAccount';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import type { DrawerParams } from '../../navigation/routes';
import { Column, Divider, IconTile, Row, spacing, Text, useBottomInset } from '../../ui';
import { DrawerItem } from './DrawerItem';
import { PlanCard } from './PlanCard';

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const tags = useTagCounts();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  function openScreen(name: keyof DrawerParams | 'Search' | 'Upgrade'): void {
    navigation.closeDrawer();
    navigation.navigate(name);
  }

  function getItemProps(name: keyof DrawerParams | 'Search'): { isActive: boolean; onPress: () => void } {
    return { isActive: state.routes[state.index]?.name === name, onPress: () => openScreen(name) };
  }

  return (
    <ScrollView
      role="navigation"
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <Row gap="md" style={styles.header}>
        <IconTile icon={Bookmark} size="large" />
        <Column flex={1}>
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {account.email}
          </Text>
        </Column>
      </Row>
      <Column style={styles.items}>
        <DrawerItem
          icon={LibraryBig}
          label={t('drawer.library')}
          count={account.itemCount}
          {...getItemProps('Library')}
        />
        <DrawerItem icon={Search} label={t('drawer.search')} {...getItemProps('Search')} />
        <DrawerItem icon={Hash} label={t('drawer.tags')} count={tags.length} {...getItemProps('Tags')} />
        <DrawerItem icon={Bell} label={t('drawer.reminders')} {...getItemProps('Reminders')} />
        <DrawerItem icon={ReceiptText} label={t('drawer.automations')} {...getItemProps('Automations')} />
        <DrawerItem icon={Users} label={t('drawer.team')} {...getItemProps('Team')} />
        <Divider style={styles.divider} />
        <DrawerItem icon={Import} label={t('drawer.import')} {...getItemProps('Import')} />
        <DrawerItem icon={Trash2} label={t('drawer.trash')} {...getItemProps('Trash')} />
        <DrawerItem icon={Settings} label={t('drawer.settings')} {...getItemProps('Settings')} />
      </Column>
      <PlanCard plan={account.plan} itemCount={account.itemCount} onUpgrade={() => openScreen('Upgrade')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  header: { padding: spacing.sm },
  items: { flexGrow: 1 },
  divider: { marginHorizontal: 14, marginVertical: spacing.sm },
});
