import type { ParsedFilterName, ParsedQuery } from '@save-search/contract';
import { hasFilters } from '@save-search/text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, RemovableChip, useFormatter } from '../../ui';
import { formatDateRange } from '../filters/dateRanges';

interface ParsedFilterChipsProps {
  parsedQuery: ParsedQuery;
  onRemove: (name: ParsedFilterName) => void;
}

export function ParsedFilterChips({ parsedQuery, onRemove }: ParsedFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const dateLabel = formatDateRange(parsedQuery, t, useFormatter());
  const { type, tag } = parsedQuery;

  return (
    <>
      {hasFilters(parsedQuery) && <Icon icon={Sparkles} color="accent" />}
      {type && <RemovableChip label={t(`search.chips.types.${type}`)} onRemove={() => onRemove('type')} />}
      {tag ? <RemovableChip label={t('search.chips.tag', { name: tag })} onRemove={() => onRemove('tag')} /> : null}
      {dateLabel ? <RemovableChip label={dateLabel} onRemove={() => onRemove('date')} /> : null}
    </>
  );
}
