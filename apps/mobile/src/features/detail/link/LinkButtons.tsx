import { useNavigation } from '@react-navigation/native';
import type { Item } from '@save-search/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, spacing } from '../../../ui';
import { useOpenWebPage } from './useOpenWebPage';

export function LinkButtons({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWebPage = useOpenWebPage();
  const { url } = item;
  // `readingMinutes` is known before `articleText` has been read from disk.
  const hasArticle = Boolean(item.readingMinutes || item.articleText);

  return (
    <Row wrap gap="sm">
      {hasArticle && (
        <Button
          icon={BookOpen}
          label={t('detail.link.read')}
          onPress={() => navigation.navigate('Reader', { itemId: item.id })}
          style={styles.button}
        />
      )}
      {url !== null && (
        <Button
          variant={hasArticle ? 'secondary' : 'primary'}
          icon={ExternalLink}
          label={t('detail.link.openOriginal')}
          onPress={() => openWebPage(url)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.lg } });
