import { act, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { AutomationsScreen } from './AutomationsScreen';

const server = setUpTestServer();

it('shows an offline banner above the loaded automations', async () => {
  const user = await server.createUser({ plan: 'premium' });
  await server.callApi(user, 'POST', '/api/v1/automations', { kind: 'receipt', triggerTagName: 'receipt' });
  const device = await renderComponent(<AutomationsScreen />, await createSignedInDevice(server, user));
  await screen.findByText('Receipts table');

  act(() => device.controls.setNetworkStatus('offline'));

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});
