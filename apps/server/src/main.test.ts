import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { startGraphApiStub } from '../test/graphApiStub.ts';
import { findFreePort } from '../test/loopbackServer.ts';
import { createTemporaryStorage } from '../test/temporaryStorage.ts';
import { createTestClient } from '../test/testClient.ts';
import { waitUntil } from '../test/waitUntil.ts';
import { systemClock } from './clock.ts';
import { connectDatabase } from './database/database.ts';

const { databaseUrl, mediaDirectory, deleteStorage } = await createTemporaryStorage();
const graphApi = await startGraphApiStub();
const port = await findFreePort();
const settings = { publicUrl: `http://127.0.0.1:${port}`, sessionSecret: 's'.repeat(32) };
const database = connectDatabase(databaseUrl, pino({ level: 'silent' }));
const client = createTestClient({ database, clock: systemClock, settings });
let logMessages;
let serverProcess;
let processEnd;

beforeEach(async () => {
  const env = {
    ...graphApi.environment,
    PATH: process.env.PATH,
    PORT: String(port),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: settings.publicUrl,
    SESSION_SECRET: settings.sessionSecret,
    // These tests send no email and no recording.
    SMTP_URL: 'smtp://unused.invalid',
    EMAIL_FROM: 'hello@save.example',
    TRANSCRIPTION_URL: 'http://unused.invalid',
  };
  const mainPath = fileURLToPath(new URL('./main.ts', import.meta.url));
  serverProcess = spawn(process.execPath, ['--import', 'tsx', mainPath], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  processEnd = once(serverProcess, 'close');
  logMessages = [];
  createInterface(serverProcess.stdout).on('line', (line) => logMessages.push(JSON.parse(line).message));
  await waitUntil('the server has started', () => {
    expect(serverProcess.exitCode).toBeNull();
    return logMessages.includes('Server started');
  });
});

afterEach(async () => {
  serverProcess.kill('SIGKILL');
  await processEnd;
});

afterAll(async () => {
  await Promise.all([database.destroy(), graphApi.stop()]);
  await deleteStorage();
});

async function saveProcessedNote(user, note) {
  const item = await client.saveNote(user, note);
  await waitUntil(`item ${item.id} is processed`, async () => {
    const { status } = await client.getItem(user, item.id);
    return status !== 'received' && status !== 'processing';
  });
  return item;
}

it("finds a related item with the job thread's encoder", async () => {
  const user = await client.createUser();
  const { id } = await saveProcessedNote(user, 'Recipe for spaghetti with tomato sauce, garlic and basil');

  const { items } = await client.callApi(user, 'GET', '/api/v1/search/related?q=cooking+pasta');

  expect(items).toMatchObject([{ id }]);
});

it('stops the API and the job thread on SIGTERM', async () => {
  serverProcess.kill('SIGTERM');
  await processEnd;

  expect(logMessages.at(-1)).toBe('Server stopped');
});
