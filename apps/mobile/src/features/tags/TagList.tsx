import type { SharedTag, Tag } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type RefreshControlProps } from 'react-native';
import type { TagCount } from '../../data/cache/tagCounts';
import { Button, ListCell, SectionHeading, sizes, spacing, useBottomInset, VirtualList } from '../../ui';
import { SharedTagRow } from '../sharing/SharedTagRow';
import { TagRow } from './TagRow';

interface TagListProps {
  ownTags: (Tag | TagCount)[];
  sharedTags: SharedTag[];
  banner: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
  onOpenOptions: (tag: Tag) => void;
}

type Cell = { key: string } & (
  { kind: 'ownTag'; tag: Tag | TagCount } | { kind: 'sharedTag'; tag: SharedTag } | { kind: 'showAll' }
);
type Entry = Cell | { key: string; kind: 'heading'; title: string };

/** Above shared tags, the user's own list starts collapsed, so that both sections fit on the screen. */
const COLLAPSED_TAG_COUNT = 6;

function buildSection(title: string, cells: Cell[]): Entry[] {
  return cells.length > 0 ? [{ key: title, kind: 'heading', title }, ...cells] : [];
}

export function TagList({ ownTags, sharedTags, banner, refreshControl, onOpenOptions }: TagListProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(false);

  const ownCells = ownTags.map((tag): Cell => ({ key: `tag:${tag.name}`, kind: 'ownTag', tag }));
  const collapsedCells: Cell[] = [...ownCells.slice(0, COLLAPSED_TAG_COUNT), { key: 'showAll', kind: 'showAll' }];
  const isCollapsed = !isExpanded && sharedTags.length > 0 && ownCells.length > collapsedCells.length;
  const sharedCells = sharedTags.map((tag): Cell => ({ key: tag.id, kind: 'sharedTag', tag }));
  const entries = [
    ...buildSection(t('tags.own'), isCollapsed ? collapsedCells : ownCells),
    ...buildSection(t('tags.shared'), sharedCells),
  ];

  function renderCell(cell: Cell): ReactElement {
    switch (cell.kind) {
      case 'ownTag':
        return <TagRow tag={cell.tag} onOpenOptions={onOpenOptions} />;
      case 'sharedTag': {
        const [team] = cell.tag.teams;
        const subtitle = team ? t('sharing.sharedTag.team', { name: team.name }) : cell.tag.ownerEmail;
        return <SharedTagRow tag={cell.tag} subtitle={subtitle} />;
      }
      case 'showAll': {
        const label = t('tags.showAll', { tagCount: ownTags.length });
        return <Button variant="link" size="medium" label={label} onPress={() => setIsExpanded(true)} />;
      }
    }
  }

  function renderEntry({ item: entry, index }: { item: Entry; index: number }): ReactElement {
    if (entry.kind === 'heading') {
      return <SectionHeading title={entry.title} style={styles.heading} />;
    }
    const isLast = index === entries.length - 1 || entries[index + 1]?.kind === 'heading';
    return (
      <ListCell isFirst={entries[index - 1]?.kind === 'heading'} isLast={isLast}>
        {renderCell(entry)}
      </ListCell>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderItem={renderEntry}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={banner}
      contentContainerStyle={{ paddingHorizontal: sizes.screenMargin, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.md } });
