import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton variant="plain" icon={CircleX} label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
  );

  return (
    <TextField
      role="searchbox"
      shape="pill"
      icon={Search}
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
