import type { SharedItem } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProseView, Text } from '../../../ui';
import { CopyableCard } from '../../detail/CopyableCard';

export function SharedText({ item: { type, text } }: { item: SharedItem }): ReactElement | null {
  const { t } = useTranslation();

  if (type === 'text' || text === '') {
    return null;
  }
  return (
    <CopyableCard heading={t(`sharing.textHeadings.${type}`)} text={text} copyLabel={t('detail.texts.copy')}>
      <ProseView text={text}>
        <Text variant={type === 'link' || type === 'voice' ? 'transcript' : 'body'} selectable>
          {text}
        </Text>
      </ProseView>
    </CopyableCard>
  );
}
