import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTagCounts } from '../../data/hooks/useTagCounts';
import { Chip, ChipGroup, Icon, IconButton, ListRow, ListSection, SectionHeading, spacing } from '../../ui';
import { ITEM_TYPE_ICONS } from '../items/itemIcons';
import { useRecentSearches } from './useRecentSearches';

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
  onSelectTag: (name: string) => void;
}

const EXAMPLE_TYPES = ['photo', 'voice', 'link'] as const;
const MAX_TAG_COUNT = 8;

/** What Search shows before the user types. */
export function SearchSuggestions({ onSelectQuery, onSelectTag }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { queries, removeQuery } = useRecentSearches();
  const tags = useTagCounts().filter((tag) => tag.itemCount > 0);

  return (
    <>
      {queries.length > 0 && (
        <ListSection title={t('search.recent.title')}>
          {queries.map((query) => (
            <ListRow
              key={query}
              title={query}
              leading={<Icon icon={Clock} size={18} color="secondary" />}
              onPress={() => onSelectQuery(query)}
              control={
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('common.removeNamed', { name: query })}
                  onPress={() => removeQuery(query)}
                  style={styles.removeButton}
                />
              }
            />
          ))}
        </ListSection>
      )}
      <ListSection title={t('search.examples.title')} footnote={t('search.examples.footnote')}>
        {EXAMPLE_TYPES.map((type) => (
          <ListRow
            key={type}
            title={t(`search.examples.${type}`)}
            icon={ITEM_TYPE_ICONS[type]}
            tone={type}
            onPress={() => onSelectQuery(t(`search.examples.${type}`))}
          />
        ))}
      </ListSection>
      {tags.length > 0 && (
        <View>
          <SectionHeading title={t('search.topTags')} />
          <ChipGroup>
            {tags.slice(0, MAX_TAG_COUNT).map(({ name }) => (
              <Chip key={name} icon={Hash} label={name} onPress={() => onSelectTag(name)} />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginEnd: -spacing.sm } });
