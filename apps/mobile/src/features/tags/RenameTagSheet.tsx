import { getTagKey, MAX_TAG_NAME_LENGTH, renameTagEndpoint, tagNameSchema, type Tag } from '@save-search/contract';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../ui';
import { parseTypedTagName } from '../items/parseTypedTagName';
import { useSharingMutation } from '../sharing/useSharingMutation';

interface RenameTagSheetProps {
  tag: Tag;
  otherTags: Tag[];
  isVisible: boolean;
  onClose: () => void;
}

export function RenameTagSheet({ tag, otherTags, ...sheetProps }: RenameTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const renameTag = useSharingMutation(renameTagEndpoint);

  function validateName(value: string): string | null {
    const { data: name } = tagNameSchema.safeParse(parseTypedTagName(value));
    if (name === undefined) {
      return t('tags.rename.invalid', { maxLength: MAX_TAG_NAME_LENGTH });
    }
    return otherTags.some((otherTag) => getTagKey(otherTag.name) === getTagKey(name)) ? t('tags.rename.taken') : null;
  }

  return (
    <PromptSheet
      {...sheetProps}
      title={t('tags.rename.title')}
      field={{ label: t('tags.rename.field'), icon: Hash, autoCapitalize: 'none' }}
      initialValue={tag.name}
      validateValue={validateName}
      submitLabel={t('common.save')}
      onSubmit={(value) => renameTag.mutateAsync({ params: { id: tag.id }, body: { name: parseTypedTagName(value) } })}
    />
  );
}
