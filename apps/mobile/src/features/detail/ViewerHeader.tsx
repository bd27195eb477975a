import type { ReactElement } from 'react';
import { Header, Text } from '../../ui';

export function ViewerHeader({ title }: { title?: string }): ReactElement {
  return (
    <Header leading="close">
      <Text role="heading" variant="cardTitle" numberOfLines={1}>
        {title}
      </Text>
    </Header>
  );
}
