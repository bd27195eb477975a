import { getTranslator } from '@save-search/locales';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressText } from '../../test/press';
import { IN_DRAWER, launchSignedIn, renderApp, waitForView } from '../../test/renderApp';
import { renderComponent } from '../../test/renderComponent';
import { createSignedInDevice } from '../../test/signedInDevice';
import { setUpTestServer } from '../../test/testServer';
import { listInaccessibleControls, listStringsOutsideText } from '../../test/viewTree';
import { Text } from '../ui';

const server = setUpTestServer();

describe('the drawer', () => {
  it('shows how much of the free plan is used', async () => {
    const user = await server.createUser();
    await server.fillLibrary(user, 3);

    await renderApp(await createSignedInDevice(server, user));

    expect(await screen.findByText('3 of 500 saves', IN_DRAWER)).toBeOnTheScreen();
  });

  it('shows no limit on Premium', async () => {
    await launchSignedIn(server, { plan: 'premium' });

    expect(await screen.findByText('Unlimited saves', IN_DRAWER)).toBeOnTheScreen();
  });

  it('opens the chosen screen', async () => {
    const { device } = await launchSignedIn(server);

    fireEvent.press(screen.getByText('Trash', IN_DRAWER));

    await waitForView(device, 'Trash');
  });
});

describe('the screens of the drawer', () => {
  beforeEach(async () => {
    const { device } = await launchSignedIn(server, { plan: 'premium' });
    // A visited screen stays mounted.
    for (const name of ['Tags', 'Reminders', 'Automations', 'Team', 'Import', 'Trash', 'Settings']) {
      fireEvent.press(screen.getByText(name, IN_DRAWER));
      await waitForView(device, name);
    }
  });

  it('render strings only inside Text', () => {
    expect(listStringsOutsideText()).toEqual([]);
  });

  it('give every control a role and a name', () => {
    expect(listInaccessibleControls()).toEqual([]);
  });
});

it('offers a restart when the language of the account is right-to-left', async () => {
  const { device } = await launchSignedIn(server, { locale: 'ar' });

  await pressText(getTranslator('ar')('common.restart.confirm'));

  expect(device.localization.restartWithLayoutDirection).toHaveBeenCalledWith('rtl');
});

describe('a render error', () => {
  const error = new Error('Render failed');
  function FailingButton() {
    const [hasFailed, setHasFailed] = useState(false);
    if (hasFailed) {
      throw error;
    }
    return <Text onPress={() => setHasFailed(true)}>Fail</Text>;
  }

  let consoleError;
  let device;
  beforeEach(async () => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    device = await renderComponent(<FailingButton />);
    fireEvent.press(screen.getByText('Fail'));
  });
  afterEach(() => consoleError.mockRestore());

  it('is reported', () => {
    expect(device.monitoring.reportError).toHaveBeenCalledWith(error);
  });

  it('is cleared by Retry', async () => {
    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('Fail')).toBeOnTheScreen();
  });
});
