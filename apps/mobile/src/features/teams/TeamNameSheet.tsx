import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@save-search/contract';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../ui';

export function TeamNameSheet(
  props: Omit<ComponentProps<typeof PromptSheet>, 'field' | 'validateValue'>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <PromptSheet
      {...props}
      field={{ label: t('teams.name'), placeholder: t('teams.namePlaceholder'), icon: Users, autoCapitalize: 'words' }}
      validateValue={(name) =>
        teamNameSchema.safeParse(name).success ? null : t('teams.invalidName', { maxLength: MAX_TEAM_NAME_LENGTH })
      }
    />
  );
}
