import type { Page } from '@playwright/test';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { seedDemoSharing } from '../../apps/server/dev/demo/seedDemoSharing.ts';
import type { TestServer } from '../../apps/server/test/testServer.ts';
import { pressButton } from './controls.ts';

/** Creates a user with the demo library, team and shares. Each call needs a `domain` of its own. */
export async function createSharingUser(server: TestServer, domain: string) {
  const user = await server.createUser({ email: `ana@${domain}`, plan: 'premium' });
  await seedDemoLibrary(server.services, user);
  await seedDemoSharing(server.services, user);
  return user;
}

export async function chooseTagAction(page: Page, tagName: string, actionName: string) {
  await pressButton(page, `Options for ${tagName}`);
  await pressButton(page, actionName);
}
