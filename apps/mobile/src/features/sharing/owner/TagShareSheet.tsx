import { deleteTagShareEndpoint, type Tag, type TagShare, type Team } from '@save-search/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestSheet, Sheet } from '../../../ui';
import { useSharingMutation } from '../useSharingMutation';
import { LinkSection, PeopleSection, TeamSection } from './AudienceSections';
import { InvitePersonSheet } from './InvitePersonSheet';
import { StartSharingSheet } from './StartSharingSheet';

interface TagShareSheetProps {
  tag: Tag;
  isVisible: boolean;
  onClose: () => void;
}

type Step =
  | { name: 'overview' }
  | { name: 'invite' }
  | { name: 'start'; team?: Team }
  | { name: 'stop'; shares: TagShare[]; message: string };

/** Shows who can see a tag. Each change is confirmed in a sheet of its own. */
export function TagShareSheet({ tag, isVisible, onClose }: TagShareSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteShare = useSharingMutation(deleteTagShareEndpoint);
  const [step, setStep] = useState<Step>({ name: 'overview' });
  const revocation = step.name === 'stop' ? step : { shares: [], message: '' };

  const showOverview = (): void => setStep({ name: 'overview' });
  const startSharing = (team?: Team): void => setStep({ name: 'start', team });
  const stopSharing = (shares: TagShare[], message: string): void => setStep({ name: 'stop', shares, message });

  return (
    <>
      <Sheet title={t('sharing.tag.title', { name: tag.name })} isVisible={isVisible} onClose={onClose}>
        <LinkSection tag={tag} onStart={startSharing} onStop={stopSharing} />
        <PeopleSection tag={tag} onStart={() => setStep({ name: 'invite' })} onStop={stopSharing} />
        <TeamSection tag={tag} onStart={startSharing} onStop={stopSharing} />
      </Sheet>
      <InvitePersonSheet tag={tag} isVisible={step.name === 'invite'} onClose={showOverview} />
      <StartSharingSheet
        tag={tag}
        team={step.name === 'start' ? step.team : undefined}
        isVisible={step.name === 'start'}
        onClose={showOverview}
      />
      <RequestSheet
        isVisible={step.name === 'stop'}
        onClose={showOverview}
        title={t('sharing.tag.stopTitle', { name: tag.name })}
        message={revocation.message}
        confirmLabel={t('sharing.tag.stop')}
        onConfirm={() => Promise.all(revocation.shares.map(({ id }) => deleteShare.mutateAsync({ params: { id } })))}
      />
    </>
  );
}
