import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, IconButton, OptionSheet, SearchField, sizes, spacing } from '../../ui';

const SORT_KEYS = ['itemCount', 'name'] as const;
export type TagSortKey = (typeof SORT_KEYS)[number];

interface TagsHeaderProps {
  /** False while there is nothing to search or sort. */
  hasControls: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
  sortKey: TagSortKey;
  onChangeSortKey: (sortKey: TagSortKey) => void;
}

export function TagsHeader({
  hasControls,
  query,
  onChangeQuery,
  sortKey,
  onChangeSortKey,
}: TagsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSorting, setIsSorting] = useState(false);

  if (!hasControls) {
    return <Header leading="menu" title={t('drawer.tags')} />;
  }
  return (
    <>
      <Header
        leading="menu"
        title={t('drawer.tags')}
        actions={<IconButton icon={ArrowUpDown} label={t('tags.sort.title')} onPress={() => setIsSorting(true)} />}
      />
      <SearchField label={t('tags.search')} value={query} onChangeText={onChangeQuery} style={styles.search} />
      <OptionSheet
        title={t('tags.sort.title')}
        isVisible={isSorting}
        onClose={() => setIsSorting(false)}
        options={SORT_KEYS.map((value) => ({ value, label: t(`tags.sort.${value}`) }))}
        value={sortKey}
        onChange={onChangeSortKey}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: sizes.screenMargin, marginBottom: spacing.xs } });
