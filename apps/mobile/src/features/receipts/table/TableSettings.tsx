import { useNavigation } from '@react-navigation/native';
import {
  deleteAutomationEndpoint,
  listAutomationsEndpoint,
  MONTHLY_SUMMARY_TIME,
  updateAutomationEndpoint,
  type Automation,
} from '@save-search/contract';
import { useQueryClient } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEndpointQueryKey } from '../../../data/api/queryClient';
import { useAccount } from '../../../data/hooks/useAccount';
import { useEndpointMutation } from '../../../data/hooks/useEndpoint';
import { ListRow, ListSection, RequestSheet, Switch, useErrorToast, useFormatter } from '../../../ui';

export function TableSettings({ automation }: { automation: Automation }): ReactElement {
  return (
    <>
      <ListSection>
        <MonthlySummaryRow automation={automation} />
      </ListSection>
      <ListSection>
        <DeletionRow automationId={automation.id} />
      </ListSection>
    </>
  );
}

function MonthlySummaryRow({ automation }: { automation: Automation }): ReactElement {
  const { t } = useTranslation();
  const { plan, isMessengerLinked } = useAccount();
  const time = useFormatter().formatTime(MONTHLY_SUMMARY_TIME);
  const showError = useErrorToast();
  const update = useEndpointMutation(updateAutomationEndpoint, { invalidates: [listAutomationsEndpoint] });

  return (
    <ListRow
      icon={MessageCircle}
      title={t('receipts.summary.title')}
      subtitle={
        isMessengerLinked ? t('receipts.summary.byMessenger', { time }) : t('receipts.summary.byPush', { time })
      }
      control={
        <Switch
          label={t('receipts.summary.title')}
          value={update.isPending ? update.variables.body.monthlySummary : automation.monthlySummary}
          isDisabled={plan !== 'premium'}
          onChange={(monthlySummary) =>
            update.mutate({ params: { id: automation.id }, body: { monthlySummary } }, { onError: showError })
          }
        />
      }
    />
  );
}

function DeletionRow({ automationId }: { automationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const deletion = useEndpointMutation(deleteAutomationEndpoint);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAutomation(): Promise<void> {
    await deletion.mutateAsync({ params: { id: automationId } });
    // The screen closes first, because it shows an error once its automation is not listed.
    navigation.goBack();
    void queryClient.invalidateQueries({ queryKey: getEndpointQueryKey(listAutomationsEndpoint) });
  }

  return (
    <>
      <ListRow
        variant="danger"
        icon={Trash2}
        title={t('receipts.deletion.action')}
        indicator={null}
        onPress={() => setIsConfirming(true)}
      />
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('receipts.deletion.title')}
        message={t('receipts.deletion.message')}
        confirmLabel={t('common.delete')}
        successMessage={t('receipts.deletion.done')}
        onConfirm={deleteAutomation}
      />
    </>
  );
}
