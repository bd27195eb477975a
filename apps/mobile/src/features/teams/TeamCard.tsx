import { getInvitePath, regenerateInviteEndpoint, type Team } from '@save-search/contract';
import { joinMetaParts } from '@save-search/locales';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import { Button, Card, Column, CopyField, IconTile, RequestSheet, Row, Text, useErrorToast } from '../../ui';
import { useSharingMutation } from '../sharing/useSharingMutation';

export function TeamCard({ team, tagCount }: { team: Team; tagCount: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon={Users} tone="link" size="large" />
        <Column flex={1}>
          <Text role="heading" variant="title">
            {team.name}
          </Text>
          <Text variant="caption" color="secondary">
            {joinMetaParts([
              t('teams.memberCount', { count: team.members.length }),
              tagCount > 0 && t('teams.tagCount', { count: tagCount }),
            ])}
          </Text>
        </Column>
      </Row>
      {team.inviteToken !== null && <InviteLink teamId={team.id} inviteToken={team.inviteToken} />}
    </Card>
  );
}

function InviteLink({ teamId, inviteToken }: { teamId: string; inviteToken: string }): ReactElement {
  const { t } = useTranslation();
  const { serverUrl, share } = useDevice();
  const showError = useErrorToast();
  const regenerateInvite = useSharingMutation(regenerateInviteEndpoint);
  const [isConfirming, setIsConfirming] = useState(false);
  const url = serverUrl + getInvitePath(inviteToken);

  return (
    <>
      <CopyField value={url} copyLabel={t('teams.invite.copy')} />
      <Row wrap gap="sm">
        <Button
          size="medium"
          icon={Share}
          label={t('teams.invite.share')}
          onPress={() => share.shareUrl(url).catch(showError)}
          style={styles.button}
        />
        <Button
          size="medium"
          variant="secondary"
          icon={RefreshCw}
          label={t('teams.invite.regenerate')}
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
      </Row>
      <RequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        variant="primary"
        title={t('teams.invite.regenerateTitle')}
        message={t('teams.invite.regenerateMessage')}
        confirmLabel={t('teams.invite.regenerateConfirm')}
        successMessage={t('teams.invite.regenerated')}
        onConfirm={() => regenerateInvite.mutateAsync({ params: { id: teamId } })}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' } });
