import { detectTextDirection } from '@save-search/locales';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Lays `children` out in the direction of the saved `text`, whatever the interface's direction is. */
export function ProseView({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return <View style={{ direction: detectTextDirection(text) }}>{children}</View>;
}
