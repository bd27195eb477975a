import { mergeTagEndpoint, previewTagMergeEndpoint, type Tag } from '@save-search/contract';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../data/hooks/useEndpoint';
import { Banner, RequestSheet, Text } from '../../ui';
import { SectionPlaceholder } from '../sharing/SectionPlaceholder';
import { useSharingMutation } from '../sharing/useSharingMutation';
import { TagChooserSheet } from './TagChooserSheet';

interface MergeTagSheetProps {
  tag: Tag;
  otherTags: Tag[];
  isVisible: boolean;
  onClose: () => void;
}

export function MergeTagSheet({ tag, otherTags, isVisible, onClose }: MergeTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const [target, setTarget] = useState<Tag | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function chooseTarget(chosenTag: Tag): void {
    setTarget(chosenTag);
    setIsConfirming(true);
    onClose();
  }

  return (
    <>
      <TagChooserSheet
        title={t('tags.merge.title', { name: tag.name })}
        isVisible={isVisible}
        onClose={onClose}
        tags={otherTags}
        onChoose={chooseTarget}
      />
      {target && (
        <MergeConfirmation tag={tag} target={target} isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

type MergeConfirmationProps = Omit<MergeTagSheetProps, 'otherTags'> & { target: Tag };

function MergeConfirmation({ tag, target, ...sheetProps }: MergeConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const mergeTag = useSharingMutation(mergeTagEndpoint);
  const params = { id: tag.id };
  const targetTagId = target.id;
  const preview = useEndpointQuery(
    previewTagMergeEndpoint,
    { params, query: { targetTagId } },
    { enabled: sheetProps.isVisible },
  );
  const confirmedItemCount = preview.data?.exposedItemCount ?? 0;
  const names = { name: tag.name, target: target.name };

  return (
    <RequestSheet
      {...sheetProps}
      variant="primary"
      title={t('tags.merge.confirmTitle', names)}
      message={t('tags.merge.message', names)}
      confirmLabel={t('tags.merge.confirm')}
      isDisabled={!preview.data}
      successMessage={t('tags.merge.done', names)}
      onConfirm={() => mergeTag.mutateAsync({ params, body: { targetTagId, confirmedItemCount } })}
    >
      {tag.shares.length > 0 && <Text color="secondary">{t('tags.merge.sharesMove', names)}</Text>}
      {tag.hasAutomation && <Text color="secondary">{t('tags.merge.automationMoves', names)}</Text>}
      {!preview.data && <SectionPlaceholder query={preview} />}
      {confirmedItemCount > 0 && <Banner icon={Eye} message={t('tags.merge.exposed', { count: confirmedItemCount })} />}
    </RequestSheet>
  );
}
