import { approveItemsEndpoint, listPendingItemsEndpoint, type ItemSummary, type Tag } from '@save-search/contract';
import { getDisplayTitle } from '@save-search/locales';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../data/hooks/useEndpoint';
import { useItemActions } from '../../../data/hooks/useItemActions';
import {
  Banner,
  Button,
  ErrorBanner,
  ErrorState,
  IconButton,
  ListSection,
  Row,
  RowListSkeleton,
  Sheet,
  Text,
  useErrorToast,
} from '../../../ui';
import { ItemRow } from '../ItemRow';
import { useSharingMutation } from '../useSharingMutation';

interface ReviewSheetProps {
  tag: Tag;
  isVisible: boolean;
  onClose: () => void;
}

export function ReviewSheet({ tag, ...sheetProps }: ReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sharing.review.title', { name: tag.name })} {...sheetProps}>
      <PendingItems tag={tag} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function PendingItems({ tag, onClose }: Omit<ReviewSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const params = { id: tag.id };
  const { data, error, refetch } = useEndpointQuery(listPendingItemsEndpoint, { params }, { gcTime: 0 });
  const approval = useSharingMutation(approveItemsEndpoint);
  const { editItems } = useItemActions();
  const showError = useErrorToast();
  // A rejection goes through the outbox, so the server lists its item until it has synced.
  const [rejectedIds, setRejectedIds] = useState<string[]>([]);
  const items = data?.items.filter((item) => !rejectedIds.includes(item.id));

  function approveItems(approvedItems: ItemSummary[]): void {
    approval.mutate({ params, body: { itemIds: approvedItems.map((item) => item.id) } });
  }

  function rejectItem(item: ItemSummary): void {
    editItems([item], { removedTags: [tag.name] }).then(() => setRejectedIds((ids) => [...ids, item.id]), showError);
  }

  if (!items) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowListSkeleton count={2} />;
  }
  if (items.length === 0) {
    return (
      <>
        <Banner tone="accent" icon={Check} message={t('sharing.review.empty')} />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text color="secondary">{t('sharing.review.message')}</Text>
      <ListSection>
        {items.map((item) => (
          <PendingItemRow
            key={item.id}
            item={item}
            isApproving={approval.isPending && approval.variables.body.itemIds.includes(item.id)}
            onApprove={() => approveItems([item])}
            onReject={() => rejectItem(item)}
          />
        ))}
      </ListSection>
      <ErrorBanner error={approval.error} />
      <Button
        label={t('sharing.review.approveAll', { count: items.length })}
        isLoading={approval.isPending}
        onPress={() => approveItems(items)}
      />
    </>
  );
}

interface PendingItemRowProps {
  item: ItemSummary;
  isApproving: boolean;
  onApprove: () => void;
  onReject: () => void;
}

function PendingItemRow({ item, isApproving, onApprove, onReject }: PendingItemRowProps): ReactElement {
  const { t } = useTranslation();
  const title = getDisplayTitle(item, t);
  const buttons = (
    <Row>
      <IconButton variant="plain" icon={X} label={t('sharing.review.reject', { title })} onPress={onReject} />
      <IconButton
        icon={Check}
        color="accent"
        label={t('sharing.review.approve', { title })}
        isLoading={isApproving}
        onPress={onApprove}
      />
    </Row>
  );
  return <ItemRow item={item} control={buttons} />;
}
