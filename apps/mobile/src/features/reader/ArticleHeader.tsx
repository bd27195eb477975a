import type { ItemSummary } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useIsOffline } from '../../data/hooks/useIsOffline';
import { Banner, Column, createStyles, ProseView, radii, Text } from '../../ui';
import { ArticleSource } from '../detail/link/ArticleSource';

interface ArticleHeaderProps {
  item: ItemSummary;
  isArchived: boolean;
  imageUri: string | null;
}

export function ArticleHeader({ item, isArchived, imageUri }: ArticleHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const title = getDisplayTitle(item, t);

  return (
    <Column gap="md">
      {isOffline && <Banner icon={CloudOff} message={t('reader.offline')} />}
      <ArticleSource item={item} isArchived={isArchived} />
      <ProseView text={title}>
        <Text role="heading" variant="screenTitle" selectable>
          {title}
        </Text>
      </ProseView>
      {imageUri !== null && <Image aria-hidden source={{ uri: imageUri }} style={styles.image} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { width: '100%', aspectRatio: 1.9, borderRadius: radii.field, backgroundColor: colors.fill },
}));
