import Hash from 'lucide-react-native/icons/hash';
import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../ui';

export function TagNameField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField icon={Hash} returnKeyType="done" autoCapitalize="none" autoCorrect={false} {...props} />;
}
