import fc from 'fast-check';
import { createSignedInDevice } from '../../../test/signedInDevice';
import { openPhone, runWithLostResponses } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { isInWindow } from '../cache/itemOrder';
import { toSyncedItem } from '../libraryItem';

const SEED = 20_270_108;
const RUN_COUNT = 10;
/** Much longer than a request, so that the order of two steps is beyond the error of a phone's clock offset. */
const STEP_DURATION_MS = 60_000;
const DAY_MS = 86_400_000;
const CACHE_SIZES = [500, 2];

const server = setUpTestServer();

const tagNames = fc.subarray(['red', 'green'], { minLength: 1 });
const itemChanges = fc.oneof(
  fc.record({ title: fc.nat().map((number) => `Title ${number}`) }),
  fc.record({ note: fc.nat().map((number) => `Note ${number}`) }),
  fc.record({ isDeleted: fc.boolean() }),
  fc.record({ addedTags: tagNames }),
  fc.record({ removedTags: tagNames }),
);
const step = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'edit', 'save', 'sync', 'loseResponse', 'syncWhileProcessing'),
  phoneIndex: fc.nat(1),
  itemIndex: fc.nat(2),
  changes: itemChanges,
  deliveredCount: fc.nat(2),
});
const clockSkewMs = fc.constantFrom(-DAY_MS, -5 * STEP_DURATION_MS, 0, 5 * STEP_DURATION_MS, DAY_MS);

/** The expected result: each field and tag has the value of the edit that was made last in real time. */
function applyToModel(expectedItem, { addedTags = [], removedTags = [], ...fields }) {
  Object.assign(expectedItem, fields);
  addedTags.forEach((name) => expectedItem.userTags.add(name));
  removedTags.forEach((name) => expectedItem.userTags.delete(name));
}

function toModel({ title, note, deletedAt, tags }) {
  const userTags = new Set(tags.filter((tag) => tag.source === 'user').map((tag) => tag.name));
  return { title, note, isDeleted: deletedAt !== null, userTags };
}

async function startSimulation(clockSkewsMs) {
  const user = await server.createUser();
  const expectedItems = {};
  const phones = [];
  let elapsedMs = 0;

  function expectItem(itemId, note) {
    expectedItems[itemId] = { note, isDeleted: false, userTags: new Set() };
  }

  const firstItem = await server.saveNote(user, 'First');
  expectItem(firstItem.id, 'First');
  for (const [index, skewMs] of clockSkewsMs.entries()) {
    const phone = await openPhone(await createSignedInDevice(server, user), () => Date.now() + elapsedMs + skewMs);
    await phone.preferences.saveState({ cacheSize: CACHE_SIZES[index] });
    await phone.syncAll();
    phones.push(phone);
  }

  const actions = {
    async edit(phone, { itemIndex, changes }) {
      const item = phone.listItems()[itemIndex % phone.listItems().length];
      await phone.editItems([item], changes);
      applyToModel(expectedItems[item.id], changes);
    },
    save: async (phone) => expectItem(await phone.saveNote({ note: 'New' }), 'New'),
    sync: (phone) => phone.syncAll(),
    loseResponse: (phone, { deliveredCount }) => runWithLostResponses(phone.syncAll, deliveredCount),
    syncWhileProcessing: () =>
      Promise.all([
        ...phones.map((phone) => phone.syncAll()),
        server.runJobs(),
        server.updateItem(firstItem.id, { siteName: `Site ${elapsedMs}` }),
      ]),
  };

  async function runStep(parameters) {
    elapsedMs += STEP_DURATION_MS;
    await server.advanceTime(STEP_DURATION_MS);
    await actions[parameters.action](phones[parameters.phoneIndex], parameters);
  }

  return { user, phones, expectedItems, runStep };
}

function indexById(items, toValue = (item) => item) {
  return Object.fromEntries(items.map((item) => [item.id, toValue(item)]));
}

async function checkConvergence(clockSkewsMs, steps) {
  const { user, phones, expectedItems, runStep } = await startSimulation(clockSkewsMs);

  for (const parameters of steps) {
    await runStep(parameters);
  }
  for (const phone of [...phones, ...phones]) {
    await phone.syncAll();
  }

  const serverItems = [...(await server.listItems(user)), ...(await server.listItems(user, { collection: 'trash' }))];
  expect(serverItems).toHaveLength(Object.keys(expectedItems).length);
  expect(indexById(serverItems, toModel)).toMatchObject(expectedItems);
  for (const phone of phones) {
    const windowItems = serverItems.filter((item) => isInWindow(item, phone.syncState.getState().cursor.windowStart));
    expect(indexById(phone.listItems())).toEqual(indexById(windowItems, toSyncedItem));
  }
}

it('brings two phones and the server to the last edit of each field and tag', async () => {
  const steps = fc.array(step, { minLength: 10, maxLength: 30 });

  await fc.assert(fc.asyncProperty(fc.tuple(clockSkewMs, clockSkewMs), steps, checkConvergence), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 240_000);
