import { getTextDirection, getTranslator, selectLocale } from '@save-search/locales';
import { getDemoItemId } from '../../apps/server/dev/demo/demoDrafts.ts';
import { seedDemoLibrary } from '../../apps/server/dev/demo/seedDemoLibrary.ts';
import { seedDemoReminders } from '../../apps/server/dev/demo/seedDemoReminders.ts';
import { seedDemoSharing } from '../../apps/server/dev/demo/seedDemoSharing.ts';
import { createMagicLink } from '../../apps/server/src/features/auth/magicLinks.ts';
import { createAutomation } from '../../apps/server/src/features/receipts/automations.ts';
import { updateTable } from '../../apps/server/src/features/receipts/updateTable.ts';
import { createLinkedUser } from '../../apps/server/test/testChat.ts';
import { pressButton, pressRow } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { getCard, swipeCard } from '../support/library.ts';
import { captureScreen } from './support/captureScreen.ts';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT } from './support/phoneSizes.ts';

const PHONES = [
  { name: 'language-de', languageTag: 'de-DE', viewport: SMALL_VIEWPORT },
  { name: 'language-ar', languageTag: 'ar-EG' },
  { name: 'language-hi', languageTag: 'hi-IN', capturesAllScreens: false },
  { name: 'large-text', languageTag: 'en-GB', fontScale: 2 },
];

const DEMO_ITEMS_BY_TYPE = { photo: 'cafeReceipt', voice: 'landlord', location: 'viewpoint', link: 'beaches' };

async function seedUser(server, locale) {
  const email = `ana@${locale}.example`;
  const user = await createLinkedUser(server, { email, locale, plan: 'premium', timezone: 'Europe/Lisbon' });
  await seedDemoLibrary(server.services, user);
  await seedDemoReminders(server.services, user);
  await seedDemoSharing(server.services, user);
  const { tableId } = await createAutomation(server.services, user, { triggerTagName: 'receipt' });
  await updateTable(server.services, { ownerId: user.id, tableId });
  return user;
}

for (const { name, languageTag, viewport = REGULAR_VIEWPORT, fontScale = 1, capturesAllScreens = true } of PHONES) {
  test.describe(name, () => {
    const locale = selectLocale([languageTag]);
    const t = getTranslator(locale);
    const direction = getTextDirection(locale);
    let user;

    function captureLocalizedScreen(page, screenName) {
      return captureScreen(page, `${name}-${screenName}`);
    }

    async function signIn(page, phone, server) {
      await phone.openLink((await createMagicLink(server.services, user.email)).url);
      await expect(getCard(page, 'Weeknight shakshuka')).toBeVisible();
    }

    async function openDrawerScreen(page, label) {
      await pressButton(page, t('common.openMenu'));
      await pressRow(page.getByRole('navigation'), label);
    }

    test.use({ locale: languageTag, viewport });

    test.beforeAll(async ({ server }) => {
      user = await seedUser(server, locale);
    });

    // A phone starts in the direction of its language.
    test.beforeEach(({ page }) =>
      page.addInitScript((settings) => Object.assign(localStorage, settings), {
        'device.layoutDirection': direction,
        'device.fontScale': fontScale,
      }),
    );

    test('Library and Settings', async ({ page, phone, server }) => {
      await signIn(page, phone, server);
      await captureLocalizedScreen(page, 'library-list');

      await swipeCard(getCard(page, 'Weeknight shakshuka'), { textDirection: direction });
      await captureLocalizedScreen(page, 'library-swipe');

      await pressButton(page, t('library.showGrid'));
      await captureLocalizedScreen(page, 'library-grid');

      await pressButton(page, t('common.openMenu'));
      await captureLocalizedScreen(page, 'drawer');

      await pressButton(page, t('drawer.settings'));
      await captureLocalizedScreen(page, 'settings');

      await page.getByText(t('settings.deletion.label')).scrollIntoViewIfNeeded();
      await captureLocalizedScreen(page, 'settings-end');
    });

    if (!capturesAllScreens) {
      return;
    }

    test('Search, Card detail and Reader', async ({ page, phone, server }) => {
      await signIn(page, phone, server);
      await pressButton(page, t('search.placeholder'));
      await captureLocalizedScreen(page, 'search-start');

      await page.getByPlaceholder(t('search.placeholder')).fill('lisbon');
      await expect(page.getByText(t('search.searching'))).toBeHidden();
      await captureLocalizedScreen(page, 'search-results');

      for (const [type, itemName] of Object.entries(DEMO_ITEMS_BY_TYPE)) {
        await phone.openItem(getDemoItemId(user, itemName));
        await expect(page.getByRole('button', { name: t('detail.export.action') })).toBeVisible();
        await captureLocalizedScreen(page, `detail-${type}`);
      }

      await pressButton(page, t('detail.link.read'));
      await captureLocalizedScreen(page, 'reader');

      await pressButton(page, t('reader.appearance'));
      await captureLocalizedScreen(page, 'reader-appearance');
    });

    test('Tags, Reminders and Import', async ({ page, phone, server }) => {
      await signIn(page, phone, server);
      await openDrawerScreen(page, t('drawer.tags'));
      await expect(page.getByText(t('tags.shared'))).toBeVisible();
      await captureLocalizedScreen(page, 'tags');

      await openDrawerScreen(page, t('drawer.reminders'));
      await expect(page.getByText('Renew the passport')).toBeVisible();
      await captureLocalizedScreen(page, 'reminders');

      await pressButton(page, t('reminders.add'));
      await page.getByRole('textbox').fill(t('reminders.form.textAndTimeExample'));
      await captureLocalizedScreen(page, 'reminders-sheet');
      await pressButton(page, t('reminders.form.submit'));

      await openDrawerScreen(page, t('drawer.import'));
      await captureLocalizedScreen(page, 'import');
    });

    test('Team and the receipt table', async ({ page, phone, server }) => {
      await signIn(page, phone, server);
      await openDrawerScreen(page, t('drawer.team'));
      await expect(page.getByText(t('teams.members.owner'))).toBeVisible();
      await captureLocalizedScreen(page, 'team');

      await openDrawerScreen(page, t('drawer.automations'));
      await pressRow(page, t('receipts.rules.table'));
      await expect(page.getByText('Café Aurora', { exact: true })).toBeVisible();
      await captureLocalizedScreen(page, 'receipts-table');
    });

    test('Welcome, Upgrade and a public page', async ({ page, phone, server }) => {
      await phone.openApp();
      await expect(page.getByText(t('onboarding.welcome.footnote'))).toBeVisible();
      await captureLocalizedScreen(page, 'welcome');

      const freeUser = await createLinkedUser(server, { locale });
      await phone.openLink((await createMagicLink(server.services, freeUser.email)).url);
      await openDrawerScreen(page, t('drawer.settings'));
      await pressButton(page, t('settings.plan.upgrade'));
      await expect(page.getByRole('radio').first()).toBeVisible();
      await captureLocalizedScreen(page, 'upgrade');

      await page.goto(server.url + (await server.publishItem(user, getDemoItemId(user, 'beaches'))));
      await captureLocalizedScreen(page, 'public-link');
    });
  });
}
