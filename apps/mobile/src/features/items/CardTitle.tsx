import type { ItemSummary, TextRange } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText, useHasLargeText } from '../../ui';

interface CardTitleProps {
  item: Pick<ItemSummary, 'title' | 'type'>;
  /** The parts that a search matched. */
  ranges?: readonly TextRange[];
}

const LINE_COUNT = 2;
const LARGE_TEXT_LINE_COUNT = 4;

export function CardTitle({ item, ranges = [] }: CardTitleProps): ReactElement {
  const { t } = useTranslation();
  const lineCount = useHasLargeText() ? LARGE_TEXT_LINE_COUNT : LINE_COUNT;
  return (
    <HighlightedText variant="cardTitle" numberOfLines={lineCount} text={getDisplayTitle(item, t)} ranges={ranges} />
  );
}
