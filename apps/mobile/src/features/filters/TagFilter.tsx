import { getTagKey } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { ListSection, OptionRow, SearchField, selectTone, Sheet, useFormatter } from '../../ui';
import { filterTags } from '../items/filterTags';
import { FilterButton } from './FilterButton';
import type { FilterProps } from './filterProps';

const MIN_SEARCHABLE_TAG_COUNT = 9;
const MAX_OPTION_COUNT = 40;

export function TagFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTag(tag: string | undefined): void {
    setIsSheetVisible(false);
    onChange({ ...filters, tag });
  }

  return (
    <>
      <FilterButton name={t('library.filters.tag')} valueLabel={filters.tag} onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={t('library.filters.tag')}>
        <TagOptions selectedName={filters.tag} onSelect={selectTag} />
      </Sheet>
    </>
  );
}

interface TagOptionsProps {
  selectedName: string | undefined;
  onSelect: (name: string | undefined) => void;
}

function TagOptions({ selectedName, onSelect }: TagOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [query, setQuery] = useState('');
  const tags = useTagCounts().filter((tag) => tag.itemCount > 0);
  const matchingTags = filterTags(tags, query);

  function getFootnote(): string | undefined {
    if (matchingTags.length === 0) {
      return t('library.filters.noTags');
    }
    return matchingTags.length > MAX_OPTION_COUNT ? t('library.filters.moreTags') : undefined;
  }

  return (
    <>
      {tags.length >= MIN_SEARCHABLE_TAG_COUNT && (
        <SearchField label={t('library.filters.findTag')} value={query} onChangeText={setQuery} />
      )}
      <ListSection footnote={getFootnote()}>
        <OptionRow
          title={t('library.filters.anyTag')}
          icon={LibraryBig}
          isSelected={selectedName === undefined}
          onPress={() => onSelect(undefined)}
        />
        {matchingTags.slice(0, MAX_OPTION_COUNT).map(({ name, itemCount }) => (
          <OptionRow
            key={name}
            title={name}
            icon={Hash}
            tone={selectTone(name)}
            value={formatNumber(itemCount)}
            isSelected={getTagKey(name) === getTagKey(selectedName ?? '')}
            onPress={() => onSelect(name)}
          />
        ))}
      </ListSection>
    </>
  );
}
