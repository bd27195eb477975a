import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createStyles, Icon, IconButton, Pressable, radii, Row, sizes, Text } from '../../ui';
import { AddItemSheet } from '../addItem/AddItemSheet';

const MIN_LONG_LABEL_WINDOW_WIDTH = 350;

export function SearchAndAddBar({ onItemsSaved }: { onItemsSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Row style={styles.bar}>
      <Pressable
        aria-label={t('search.placeholder')}
        feedback="highlight"
        onPress={() => navigation.navigate('Search')}
        style={styles.searchButton}
      >
        <Icon icon={Search} color="secondary" />
        <Text color="secondary" numberOfLines={1} style={styles.placeholder}>
          {width / fontScale < MIN_LONG_LABEL_WINDOW_WIDTH ? t('drawer.search') : t('search.placeholder')}
        </Text>
      </Pressable>
      <IconButton variant="floating" icon={Plus} label={t('addItem.title')} onPress={() => setIsAdding(true)} />
      <AddItemSheet isVisible={isAdding} onClose={() => setIsAdding(false)} onItemsSaved={onItemsSaved} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  bar: { gap: 10 },
  searchButton: {
    flex: 1,
    height: sizes.floatingBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  placeholder: { flex: 1 },
}));
