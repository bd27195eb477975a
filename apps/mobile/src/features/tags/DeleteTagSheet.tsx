import { deleteTagEndpoint, type Tag } from '@save-search/contract';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, RequestSheet } from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';

interface DeleteTagSheetProps {
  tag: Tag;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteTagSheet({ tag, ...sheetProps }: DeleteTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteTag = useSharingMutation(deleteTagEndpoint);

  return (
    <RequestSheet
      {...sheetProps}
      title={t('tags.delete.title', { name: tag.name })}
      message={tag.itemCount > 0 ? t('tags.delete.message', { count: tag.itemCount }) : t('tags.delete.unusedMessage')}
      confirmLabel={t('tags.actions.delete')}
      successMessage={t('tags.delete.done')}
      onConfirm={() => deleteTag.mutateAsync({ params: { id: tag.id } })}
    >
      {tag.shares.length > 0 && <Banner icon={Users} message={t('tags.delete.sharesEnd')} />}
      {tag.hasAutomation && <Banner icon={Receipt} message={t('tags.delete.automationStops')} />}
    </RequestSheet>
  );
}
