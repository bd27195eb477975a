import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/press';
import { renderComponent } from '../../../../test/renderComponent';
import { signInNewUser } from '../../../../test/signedInDevice';
import { setUpTestServer } from '../../../../test/testServer';
import { UnlinkSheet } from './UnlinkSheet';

const server = setUpTestServer();

describe('unlinking while notifications are denied', () => {
  beforeEach(async () => {
    const { device } = await signInNewUser(server);
    device.controls.setPermission('notifications', 'denied');
    await renderComponent(<UnlinkSheet isVisible onClose={jest.fn()} />, device);
    await pressButton('Unlink');
    await screen.findByRole('button', { name: 'Open Settings' });
  });

  it('shows no toast over the explanation', () => {
    expect(screen.queryByText('WhatsApp unlinked')).toBeNull();
  });

  it('shows the toast once the explanation is dismissed', async () => {
    await pressButton('Not now');

    expect(await screen.findByText('WhatsApp unlinked')).toBeOnTheScreen();
  });
});
