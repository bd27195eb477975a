import { TRASH_RETENTION_DAYS } from '@save-search/contract';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEmptyTrash, useHasRejectedRestore } from '../../data/hooks/useItemActions';
import { useTrashItems } from '../../data/hooks/useItemList';
import { useRefreshLibrary } from '../../data/hooks/useSync';
import {
  Button,
  EmptyState,
  Header,
  Illustration,
  RefreshControl,
  RequestSheet,
  Screen,
  sizes,
  spacing,
  Text,
  VirtualList,
} from '../../ui';
import { ItemListFooter, ItemListPlaceholder } from '../items/ItemListStates';
import { SyncBanners } from '../sync/SyncBanners';
import { TrashCard } from './TrashCard';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useTrashItems();
  const refreshLibrary = useRefreshLibrary();
  const hasItems = list.items.length > 0;
  const retentionText = t('trash.retention', { days: TRASH_RETENTION_DAYS });
  const refreshControl = <RefreshControl onRefresh={refreshLibrary.mutateAsync} />;

  return (
    <Screen
      layout={hasItems ? 'fill' : 'scroll'}
      refreshControl={refreshControl}
      header={
        <>
          <Header leading="menu" title={t('drawer.trash')} />
          <SyncBanners />
        </>
      }
      footer={hasItems && <EmptyTrashButton />}
    >
      {hasItems ? (
        <VirtualList
          data={list.items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <TrashCard item={item} />}
          onEndReached={list.loadMore}
          refreshControl={refreshControl}
          ListHeaderComponent={
            <Text variant="bodySmall" color="secondary" style={styles.explanation}>
              {retentionText}
            </Text>
          }
          ListFooterComponent={<ItemListFooter list={list} />}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ItemListPlaceholder
          list={list}
          emptyState={
            <EmptyState
              illustration={<Illustration icon={Trash2} />}
              title={t('trash.emptyTitle')}
              message={retentionText}
            />
          }
        />
      )}
    </Screen>
  );
}

function EmptyTrashButton(): ReactElement {
  const { t } = useTranslation();
  const emptyTrash = useEmptyTrash();
  const hasRejectedRestore = useHasRejectedRestore();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="danger" icon={Trash2} label={t('trash.emptyTrash')} onPress={() => setIsConfirming(true)} />
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('trash.confirmation.title')}
        message={hasRejectedRestore ? t('trash.confirmation.rejectedRestore') : t('trash.confirmation.message')}
        isDisabled={hasRejectedRestore}
        confirmLabel={t('trash.confirmation.confirm')}
        onConfirm={() => emptyTrash.mutateAsync()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
