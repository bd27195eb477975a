import { useNavigation } from '@react-navigation/native';
import type { SharedTag } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { ListRow, selectTone, useFormatter } from '../../ui';

interface SharedTagRowProps {
  tag: SharedTag;
  subtitle: string;
  teamId?: string;
}

export function SharedTagRow({ tag, subtitle, teamId }: SharedTagRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();

  return (
    <ListRow
      icon={Hash}
      tone={selectTone(tag.name)}
      title={tag.name}
      subtitle={subtitle}
      value={formatNumber(tag.itemCount)}
      onPress={() => navigation.navigate('SharedTag', { tagId: tag.id, teamId })}
    />
  );
}
