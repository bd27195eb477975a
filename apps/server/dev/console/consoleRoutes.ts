import { z } from 'zod';
import { APP_PATHS } from '../../src/features/auth/appLinks.ts';
import { createMagicLink } from '../../src/features/auth/magicLinks.ts';
import type { App } from '../../src/http/types.ts';
import { DEMO_USERS } from '../demo/data/users.ts';
import type { DevServices } from '../devServices.ts';
import { sampleNameSchema, userMessageSchema, type ConsoleState } from './consoleContract.ts';
import { createDevChat } from './devChat.ts';
import { encodeVoiceNote } from './encodeVoiceNote.ts';
import { buildSample } from './samples.ts';

/** WhatsApp's own limit. It is above the product's, so that the reply to a large file can be tried. */
const MAX_UPLOAD_BYTES = 100_000_000;

interface RouteOptions {
  /** The API's address on loopback. */
  apiUrl: string;
  getPreviewBuildTime(): number;
}

function registerUploadRoutes(app: App, { messenger }: DevServices): void {
  const options = { bodyLimit: MAX_UPLOAD_BYTES, schema: { body: z.custom<Buffer>(Buffer.isBuffer) } };
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.post('/console/files', options, async ({ body }) => ({ fileId: messenger.addMedia(body) }));
  app.post('/console/recordings', options, async ({ body }) => ({
    fileId: messenger.addMedia(await encodeVoiceNote(body)),
  }));
}

export function registerConsoleRoutes(
  app: App,
  services: DevServices,
  { apiUrl, getPreviewBuildTime }: RouteOptions,
): void {
  const { publicUrl, contactPhone } = services.settings;
  const chat = createDevChat(services, apiUrl);
  registerUploadRoutes(app, services);

  app.get('/console/state', async (): Promise<ConsoleState> => ({
    apiUrl: publicUrl,
    appLinks: ['savesearch://*', ...APP_PATHS.map((path) => publicUrl + path)],
    previewBuiltAt: getPreviewBuildTime(),
    contactPhone,
    accounts: DEMO_USERS,
    messages: chat.listMessages(),
    emails: services.smtpSink.emails,
    pushes: services.push.sentPushes,
  }));

  app.post('/console/sign-in-links', { schema: { body: z.object({ email: z.email() }) } }, ({ body }) =>
    createMagicLink(services, body.email),
  );

  app.post('/console/samples', { schema: { body: z.object({ name: sampleNameSchema }) } }, ({ body }) =>
    buildSample(services.messenger, body.name),
  );

  app.post('/console/messages', { schema: { body: userMessageSchema } }, async ({ body }) => {
    await chat.sendMessage(body);
    return {};
  });

  app.get(
    '/console/files/:fileId',
    { schema: { params: z.object({ fileId: z.string() }) } },
    async ({ params }, reply) => {
      const file = await chat.findFile(params.fileId);
      if (!file) {
        return reply.callNotFound();
      }
      // An attachment is never rendered as a document, so an HTML or SVG file cannot run on the console's origin.
      return reply.type(file.mimeType).header('content-disposition', 'attachment').send(file.content);
    },
  );
}
