import { ITEM_SOURCES, ITEM_TYPES, type ItemSource, type ItemType } from '@save-search/contract';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../ui';
import { ITEM_SOURCE_ICONS, ITEM_TYPE_ICONS } from '../items/itemIcons';
import { DateFilter } from './DateFilter';
import type { FilterProps } from './filterProps';
import { OptionFilter } from './OptionFilter';
import { TagFilter } from './TagFilter';

/** The tag, type, source and date filters, after any chips in `children`. */
export function FilterBar({ filters, onChange, children }: PropsWithChildren<FilterProps>): ReactElement {
  const { t } = useTranslation();

  return (
    <ChipBar>
      {children}
      <TagFilter filters={filters} onChange={onChange} />
      <OptionFilter<ItemType>
        name={t('library.filters.type')}
        options={[
          { value: undefined, label: t('library.filters.anyType'), icon: LibraryBig },
          ...ITEM_TYPES.map((value) => ({
            value,
            label: t(`item.types.${value}`),
            icon: ITEM_TYPE_ICONS[value],
            tone: value,
          })),
        ]}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
      <OptionFilter<ItemSource>
        name={t('library.filters.source')}
        options={[
          { value: undefined, label: t('library.filters.anySource'), icon: LibraryBig },
          ...ITEM_SOURCES.map((value) => ({
            value,
            label: t(`item.sources.${value}`),
            icon: ITEM_SOURCE_ICONS[value],
          })),
        ]}
        value={filters.source}
        onChange={(source) => onChange({ ...filters, source })}
      />
      <DateFilter filters={filters} onChange={onChange} />
    </ChipBar>
  );
}
