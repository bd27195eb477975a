import type { Tag } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, SearchField, selectTone, Sheet, Text, useFormatter } from '../../ui';
import { filterTags } from '../items/filterTags';
import { ShareBadge } from './ShareBadge';

interface TagChooserSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  tags: Tag[];
  onChoose: (tag: Tag) => void;
}

/** The search field finds the others. */
const MAX_LISTED_TAG_COUNT = 30;

export function TagChooserSheet({ tags, onChoose, ...sheetProps }: TagChooserSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {tags.length > 0 ? (
        <TagChoices tags={tags} onChoose={onChoose} />
      ) : (
        <Text color="secondary">{t('tags.noOthers')}</Text>
      )}
    </Sheet>
  );
}

function TagChoices({ tags, onChoose }: Pick<TagChooserSheetProps, 'tags' | 'onChoose'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [query, setQuery] = useState('');
  const matchingTags = filterTags(tags, query).slice(0, MAX_LISTED_TAG_COUNT);

  return (
    <>
      <SearchField label={t('tags.search')} value={query} onChangeText={setQuery} />
      <ListSection footnote={matchingTags.length === 0 ? t('tags.noMatch.message', { query }) : undefined}>
        {matchingTags.map((tag) => (
          <ListRow
            key={tag.id}
            icon={Hash}
            tone={selectTone(tag.name)}
            title={tag.name}
            badge={<ShareBadge shares={tag.shares} />}
            value={formatNumber(tag.itemCount)}
            onPress={() => onChoose(tag)}
          />
        ))}
      </ListSection>
    </>
  );
}
