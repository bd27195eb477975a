import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { test } from '../support/fixtures.ts';
import { createSharingUser } from '../support/sharing.ts';
import { captureScreen } from './support/captureScreen.ts';
import { REGULAR_VIEWPORT } from './support/phoneSizes.ts';

const VIEWPORTS = { phone: REGULAR_VIEWPORT, desktop: { width: 1280, height: 900 } };
const ITEM_NAMES = {
  link: 'beaches',
  photo: 'cafeReceipt',
  voice: 'landlord',
  document: 'lease',
  location: 'viewpoint',
  text: 'packingList',
};

const pagePaths = { 'not-found': '/p/revoked' };

test.beforeAll(async ({ server }) => {
  const user = await createSharingUser(server, 'web.example');
  for (const [type, itemName] of Object.entries(ITEM_NAMES)) {
    pagePaths[type] = await server.publishItem(user, getDemoItemId(user, itemName));
  }
  const { slug } = await server.shareTag(user, 'travel', { mode: 'link' });
  const [{ inviteToken }] = await server.listTeams(user);
  Object.assign(pagePaths, { tag: `/t/${slug}`, invite: `/join/${inviteToken}` });
});

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`on a ${deviceName}`, async ({ page, server }) => {
    await page.setViewportSize(viewport);
    for (const [pageName, path] of Object.entries(pagePaths)) {
      await page.goto(server.url + path);
      await captureScreen(page, `public-${pageName}-${deviceName}`);
    }
  });
}
