import { useNavigation } from '@react-navigation/native';
import type { SharedTag } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { ListRow, selectTone, useFormatter } from '../../ui';

export function SharedTagRow({ tag, subtitle }: { tag: SharedTag; subtitle: string }): ReactElement {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();

  return (
    <ListRow
      icon={Hash}
      tone={selectTone(tag.name)}
      title={tag.name}
      subtitle={subtitle}
      value={formatNumber(tag.itemCount)}
      onPress={() => navigation.navigate('SharedTag', { tagId: tag.id })}
    />
  );
}
