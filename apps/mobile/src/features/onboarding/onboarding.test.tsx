import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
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

const getRealTime = Date.now;

function advanceDeviceClock(offsetMs: number) {
  Date.now = () => getRealTime() + offsetMs;
}

afterEach(() => {
  Date.now = getRealTime;
});

describe('sign-in', () => {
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
    fireEvent.press(await screen.findByText('Resend email'));

    await screen.findByText('We sent you a new email.');
    expect(await server.listEmails()).toHaveLength(emailCount + 1);
  });
});

describe('linking WhatsApp', () => {
  async function signUp() {
    const email = `${randomUUID()}@example.com`;
    const { url } = await server.createMagicLink(email);
    const device = await launchSignedOut();
    act(() => device.controls.deliverUrl(url));
    fireEvent.press(await screen.findByLabelText(/^Copy code/));
    return { device, email, linkCode: await device.clipboard.readText() };
  }

  it('opens the chat with the code filled in', async () => {
    const { device, linkCode } = await signUp();

    fireEvent.press(screen.getByText('Send code'));

    expect(device.links.openUrl).toHaveBeenCalledWith(`https://wa.me/15550009000?text=${linkCode}`);
  });

  it('can be skipped', async () => {
    const { device } = await signUp();

    fireEvent.press(screen.getByText("I'll do this later"));

    await waitForView(device, 'Library');
  });

  it('replaces an expired code with an offer of a new one', async () => {
    await signUp();

    advanceDeviceClock(11 * MINUTE_MS);

    expect(await screen.findByText('Get a new code')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Copy code/)).toBeNull();
  });

  it('shows a code on a phone whose clock is an hour ahead', async () => {
    advanceDeviceClock(60 * MINUTE_MS);

    const { linkCode } = await signUp();

    expect(linkCode).toHaveLength(6);
  });

  it('saves the digest time that is picked after the code arrives', async () => {
    const { device, email, linkCode } = await signUp();
    await act(() => server.deliverText({ messengerPhone: '15550001111' }, linkCode));

    fireEvent.changeText(await screen.findByLabelText('Digest time'), '07:30');
    fireEvent.press(screen.getByText('Go to my library'));

    await waitForView(device, 'Library');
    expect(await server.runSql('SELECT digest_enabled, digest_time FROM users WHERE email = $1', [email])).toEqual([
      { digestEnabled: true, digestTime: '07:30' },
    ]);
  });
});
