import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@save-search/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { isPdf } from './itemFiles';

interface FullScreenButtonProps {
  item: ItemSummary;
  matchedWords?: string[];
}

/** Renders nothing for an item that is neither a photo nor a PDF. */
export function FullScreenButton({ item, matchedWords }: FullScreenButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (item.type !== 'photo' && !isPdf(item)) {
    return null;
  }

  function openViewer(): void {
    if (isPdf(item)) {
      navigation.navigate('PdfViewer', { itemId: item.id });
    } else {
      navigation.navigate('PhotoViewer', { itemId: item.id, matchedWords });
    }
  }

  return <IconButton icon={Maximize2} label={t('detail.viewFullScreen')} onPress={openViewer} />;
}
