import { getDisplayTitle } from '@save-search/locales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiError } from '../../data/api/errors';
import type { RejectedChange } from '../../data/hooks/useSync';
import { Button, Card, Column, CopyButton, Row, Text, useErrorMessage, useErrorToast } from '../../ui';
import { ItemThumbnail } from '../items/ItemThumbnail';

interface RejectedChangeCardProps {
  change: RejectedChange;
  onDiscard: () => void;
}

export function RejectedChangeCard({ change, onDiscard }: RejectedChangeCardProps): ReactElement {
  const { item, kind, errorCode, userText, retryChange } = change;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();
  const title = item ? getDisplayTitle(item, t) : t('sync.rejected.missingItem');

  return (
    <Card padding="md" gap="md">
      <Row gap="md">
        {item && <ItemThumbnail item={item} width={48} />}
        <Column flex={1}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`sync.rejected.kinds.${kind}`)}
          </Text>
        </Column>
        {userText !== '' && <CopyButton text={userText} label={t('detail.texts.copy')} />}
      </Row>
      {userText !== '' && userText !== title && (
        <Text variant="bodySmall" numberOfLines={6} selectable>
          {userText}
        </Text>
      )}
      <Text variant="label" color="danger">
        {getErrorMessage(new ApiError(errorCode, `The server rejected change ${change.id}`))}
      </Text>
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          size="medium"
          label={t('sync.rejected.discard')}
          onPress={onDiscard}
          style={styles.button}
        />
        <Button
          variant="tinted"
          size="medium"
          label={t('common.retry')}
          onPress={() => retryChange().catch(showError)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
