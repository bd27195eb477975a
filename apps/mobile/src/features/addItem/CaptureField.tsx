import { getHostName, type CapturedText } from '@save-search/text';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import { Badge, Column, IconButton, Row, spacing, TextField, useErrorToast } from '../../ui';
import { ITEM_TYPE_ICONS } from '../items/itemIcons';

interface CaptureFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  capturedText: CapturedText;
  error: string | null;
}

const MAX_BADGE_COUNT = 12;

/** The field for a link or a note, with a preview of the links and tags that it contains. */
export function CaptureField({
  text,
  onChangeText,
  capturedText: { urls, tagNames },
  error,
}: CaptureFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const showError = useErrorToast();
  const hasPreview = urls.length > 0 || tagNames.length > 0;

  const pasteButton = (
    <IconButton
      variant="plain"
      color="accent"
      icon={ClipboardPaste}
      label={t('addItem.paste')}
      onPress={() => clipboard.readText().then(onChangeText, showError)}
      style={styles.pasteButton}
    />
  );

  return (
    <Column gap="sm">
      <TextField
        label={t('addItem.field')}
        isLabelHidden
        placeholder={t('addItem.placeholder')}
        hint={hasPreview ? undefined : t('addItem.hint')}
        error={error}
        multiline
        value={text}
        onChangeText={onChangeText}
        trailing={text === '' && pasteButton}
      />
      {hasPreview && (
        <Row gap="xs" wrap>
          {urls.slice(0, MAX_BADGE_COUNT).map((url) => (
            <Badge key={url} tone="link" icon={ITEM_TYPE_ICONS.link} label={getHostName(url)} />
          ))}
          {tagNames.slice(0, MAX_BADGE_COUNT).map((name) => (
            <Badge key={name} icon={Hash} label={name} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ pasteButton: { alignSelf: 'flex-start', margin: spacing.xs } });
