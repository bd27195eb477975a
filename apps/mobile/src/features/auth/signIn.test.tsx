import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceDeviceClock } from '../../../test/deviceClock';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressText } from '../../../test/press';
import { renderApp, waitForView } from '../../../test/renderApp';
import { setUpTestServer } from '../../../test/testServer';

const MINUTE_MS = 60_000;

const server = setUpTestServer();

function launchSignedOut() {
  return renderApp(createFakeDevice({ serverUrl: server.url }));
}

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByText('Email me a sign-in link'));
}

it('explains an invalid email address', async () => {
  await launchSignedOut();

  submitEmail('ana@');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email address like name@example.com.');
});

it('keeps the address when the server is unreachable', async () => {
  const device = await launchSignedOut();
  act(() => device.controls.setNetworkStatus('offline'));

  submitEmail('ana@example.com');

  expect(await screen.findByText("Can't sign in right now, retry")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ana@example.com');
});

it('accepts the emailed code when it is pasted with spaces', async () => {
  const device = await launchSignedOut();
  submitEmail(' Paste@Example.com ');
  const codeField = await screen.findByLabelText('Sign-in code');
  const [code] = (await server.listEmails()).at(-1).text.match(/\b\d{6}\b/);

  fireEvent.changeText(codeField, ` ${code.slice(0, 3)} ${code.slice(3)}`);

  await waitForView(device, 'Onboarding');
});

it('clears a wrong code and says why', async () => {
  await launchSignedOut();
  submitEmail('wrong@example.com');

  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '000000');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('resends the email after the delay', async () => {
  await launchSignedOut();
  submitEmail('resend@example.com');
  await screen.findByText(/resend in/);
  const emailCount = (await server.listEmails()).length;

  advanceDeviceClock(MINUTE_MS);
  await pressText('Resend email');

  await screen.findByText('We sent you a new email.');
  expect(await server.listEmails()).toHaveLength(emailCount + 1);
});
