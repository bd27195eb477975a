import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiError } from '../../data/api/errors';
import { useAccount } from '../../data/hooks/useAccount';
import type { RejectedChange } from '../../data/hooks/useSync';
import { Button, Card, Column, CopyButton, Row, Sheet, Text, useErrorMessage, useErrorToast } from '../../ui';
import { getDisplayTitle } from '../items/itemTexts';
import { ItemThumbnail } from '../items/ItemThumbnail';

interface RejectedChangesSheetProps {
  isVisible: boolean;
  onClose: () => void;
  changes: RejectedChange[];
}

/** The sheet is not virtualized. Later changes move up as the user resolves these. */
const MAX_VISIBLE_CHANGE_COUNT = 20;

export function RejectedChangesSheet({ changes, ...sheetProps }: RejectedChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { plan } = useAccount();
  const needsUpgrade = plan === 'free' && changes.some((change) => change.errorCode === 'item_limit_reached');

  return (
    <Sheet title={t('sync.rejected.title')} {...sheetProps}>
      <Text color="secondary">{t('sync.rejected.explanation')}</Text>
      {changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map((change) => (
        <RejectedChangeCard key={change.id} change={change} />
      ))}
      {needsUpgrade && (
        <Button icon={Sparkles} label={t('common.upgrade')} onPress={() => navigation.navigate('Upgrade')} />
      )}
    </Sheet>
  );
}

function RejectedChangeCard({ change }: { change: RejectedChange }): ReactElement {
  const { item, kind, errorCode, userText, retryChange, discardChange } = change;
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
          onPress={() => discardChange().catch(showError)}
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
