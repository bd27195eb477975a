import { approveItemsEndpoint, listPendingItemsEndpoint, type ItemSummary, type Tag } from '@save-search/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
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
import { getDisplayTitle } from '../../items/itemTexts';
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

  function approveItems(items: ItemSummary[]): void {
    approval.mutate({ params, body: { itemIds: items.map((item) => item.id) } });
  }

  if (!data) {
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowListSkeleton count={2} />;
  }
  if (data.items.length === 0) {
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
        {data.items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            control={
              <Row>
                <RejectButton item={item} tagName={tag.name} />
                <IconButton
                  icon={Check}
                  color="accent"
                  label={t('sharing.review.approve', { title: getDisplayTitle(item, t) })}
                  isLoading={approval.isPending && approval.variables.body.itemIds.includes(item.id)}
                  onPress={() => approveItems([item])}
                />
              </Row>
            }
          />
        ))}
      </ListSection>
      <ErrorBanner error={approval.error} />
      <Button
        label={t('sharing.review.approveAll', { count: data.items.length })}
        isLoading={approval.isPending}
        onPress={() => approveItems(data.items)}
      />
    </>
  );
}

function RejectButton({ item, tagName }: { item: ItemSummary; tagName: string }): ReactElement {
  const { t } = useTranslation();
  const { editItems } = useItemActions();
  const showError = useErrorToast();

  return (
    <IconButton
      variant="plain"
      icon={X}
      label={t('sharing.review.reject', { title: getDisplayTitle(item, t) })}
      onPress={() => editItems([item], { removedTags: [tagName] }).catch(showError)}
    />
  );
}
