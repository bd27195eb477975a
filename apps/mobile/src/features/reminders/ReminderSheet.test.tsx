import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/press';
import { renderComponent } from '../../../test/renderComponent';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { setUpTestServer } from '../../../test/testServer';
import { RemindersScreen } from './RemindersScreen';

const DUE_AT = '2099-03-12T09:00:00.000Z';

const server = setUpTestServer();

async function openReminders(existingTexts: string[] = []) {
  const user = await server.createUser({ plan: 'premium', messengerUserId: randomUUID(), timezone: 'Asia/Jakarta' });
  for (const text of existingTexts) {
    await server.callApi(user, 'POST', '/api/v1/reminders', { id: randomUUID(), text, dueAt: DUE_AT });
  }
  const device = await createSignedInDevice(server, user);
  await renderComponent(<RemindersScreen route={{ key: 'reminders', name: 'Reminders', params: undefined }} />, device);
  return { device, user };
}

async function typeNewReminder(phrase: string) {
  await pressButton('New reminder');
  fireEvent.changeText(await screen.findByLabelText('What and when'), phrase);
}

it("resolves the time in the account's time zone", async () => {
  const { user } = await openReminders();

  await typeNewReminder('Call Anna on 12 March 2099 at 4 pm');
  await pressButton('Set reminder');

  await screen.findByText(/^Reminder set/);
  expect(await server.listReminders(user)).toMatchObject([{ text: 'Call Anna', dueAt: DUE_AT }]);
});

it.each(['Call Anna on Friday', 'Call Anna yesterday at 9am'])(
  'replaces only the time of %j with a suggestion',
  async (phrase) => {
    await openReminders();
    await typeNewReminder(phrase);

    await pressButton('Next week');

    expect(await screen.findByDisplayValue('Call Anna next week')).toBeOnTheScreen();
  },
);

it('refuses a recurring phrase with the reason', async () => {
  await openReminders();

  await typeNewReminder('Call Anna every Monday');

  expect(await screen.findByText("Reminders don't repeat")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
});

it('offers no suggestion for a recurring phrase', async () => {
  await openReminders();

  await typeNewReminder('Call Anna every Monday');

  await screen.findByText("Reminders don't repeat");
  expect(screen.queryByText('Next week')).toBeNull();
});

it('keeps the typed text after a failed save', async () => {
  const { device } = await openReminders();
  await typeNewReminder('Call Anna tomorrow');
  act(() => device.controls.setNetworkStatus('offline'));

  await pressButton('Set reminder');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Call Anna tomorrow')).toBeOnTheScreen();
});

it('keeps the time when the edited text names a weekday', async () => {
  const { user } = await openReminders(['Call Anna']);
  await pressButton(/Call Anna/);

  fireEvent.changeText(await screen.findByLabelText('Reminder'), 'Ask Anna to come on Friday');
  await pressButton('Save');

  await screen.findByText(/^Reminder set/);
  expect(await server.listReminders(user)).toMatchObject([{ text: 'Ask Anna to come on Friday', dueAt: DUE_AT }]);
});

describe('Open Settings, after the permission is denied for the first reminder', () => {
  let device;
  beforeEach(async () => {
    ({ device } = await openReminders());
    device.controls.setPermission('notifications', 'denied');
    await typeNewReminder('Call Anna tomorrow');
    await pressButton('Set reminder');
    await pressButton('Open Settings');
  });

  it('still sets the reminder', async () => {
    expect(await screen.findByText(/^Reminder set/)).toBeOnTheScreen();
  });

  it('opens the system settings once', async () => {
    await screen.findByText(/^Reminder set/);

    expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});
