import { useNavigation } from '@react-navigation/native';
import type { Item } from '@save-search/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HighlightedText, ProseView } from '../../ui';
import { CopyableCard } from './CopyableCard';
import { createExcerpt } from './excerpt';

interface ExtractedTextCardProps {
  item: Item;
  field: 'ocrText' | 'transcript' | 'documentText';
  matchedWords?: string[];
}

/** A longer text continues in the reader, which is virtualized. */
const MAX_EXCERPT_LENGTH = 1200;

export function ExtractedTextCard({ item, field, matchedWords }: ExtractedTextCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = item[field] ?? '';
  const excerpt = useMemo(() => createExcerpt(text, MAX_EXCERPT_LENGTH, matchedWords), [text, matchedWords]);
  if (text === '') {
    return null;
  }

  return (
    <CopyableCard heading={t(`detail.texts.${field}`)} text={text} copyLabel={t('detail.texts.copy')}>
      <ProseView text={excerpt.text}>
        <HighlightedText {...excerpt} variant={field === 'transcript' ? 'transcript' : 'body'} selectable />
      </ProseView>
      {text.length > MAX_EXCERPT_LENGTH && (
        <Button
          variant="tinted"
          size="medium"
          icon={BookOpen}
          label={t('detail.texts.readAll')}
          onPress={() => navigation.navigate('Reader', { itemId: item.id })}
        />
      )}
    </CopyableCard>
  );
}
