import { test as base, expect, type Page } from '@playwright/test';
import { createLocalAiService } from '../../apps/server/src/adapters/ai/localAiService.ts';
import { createWhisperTranscriber } from '../../apps/server/src/adapters/ai/whisperTranscriber.ts';
import { createMagicLink } from '../../apps/server/src/features/auth/magicLinks.ts';
import { runFeatureJobs } from '../../apps/server/src/jobs/runFeatureJobs.ts';
import { startTestServer, type TestServer } from '../../apps/server/test/testServer.ts';
import { startWhisperStub, type WhisperStub } from '../../apps/server/test/whisperStub.ts';
import { deliverUrl, pressButton, pressRow } from './controls.ts';

/** The options of an assertion or action that waits for a model or parser. */
export const PROCESSING_TIMEOUT = { timeout: 60_000 };

/** Drives the phone app's preview in `page`. */
export function createPhone(page: Page, server: TestServer) {
  async function openApp() {
    await page.goto(`${process.env.PREVIEW_URL}?server=${server.url}`);
  }

  /** Starts the app from `url`, as a tap on a link does. */
  async function openLink(url: string) {
    await page.goto(`${process.env.PREVIEW_URL}?${new URLSearchParams({ server: server.url, link: url })}`);
  }

  /** Signs in as an existing user and waits for Library. */
  async function signIn(user: { email: string }) {
    await openLink((await createMagicLink(server.services, user.email)).url);
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  }

  async function openDrawerScreen(name: string) {
    await pressButton(page, 'Open menu');
    await pressRow(page.getByRole('navigation'), name);
  }

  /** Opens Card detail in the running app, as a link from a reminder does. */
  async function openItem(itemId: string) {
    await deliverUrl(page, `savesearch://items/${itemId}`);
  }

  /** Sets the clocks of the phone and the server, which keep running from `time`. */
  async function setTime(time: Date) {
    server.clock.setTime(time);
    await page.clock.setSystemTime(time);
  }

  return { openApp, openLink, signIn, openDrawerScreen, openItem, setTime };
}

interface WorkerFixtures {
  whisper: WhisperStub;
  server: TestServer;
}

export const test = base.extend<{ phone: ReturnType<typeof createPhone> }, WorkerFixtures>({
  whisper: [
    async ({}, use) => {
      const whisper = await startWhisperStub();
      await use(whisper);
      await whisper.stop();
    },
    { scope: 'worker' },
  ],

  /** One server for each Playwright worker, with the real models and running job workers. */
  server: [
    async ({ whisper }, use) => {
      const server = await startTestServer({ ai: createLocalAiService(createWhisperTranscriber(whisper.url)) });
      const shutdown = new AbortController();
      const jobsCompletion = runFeatureJobs(server.services, shutdown.signal);
      await use(server);
      shutdown.abort();
      await jobsCompletion;
      await server.stop();
    },
    { scope: 'worker' },
  ],

  phone: async ({ page, server }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(createPhone(page, server));
    server.clock.setTime(new Date());
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
