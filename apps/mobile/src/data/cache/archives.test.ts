import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { openDataLayer } from '../../../test/signedInDevice';
import { loadArchive } from './archives';

const ITEM = { id: 'item-1', articleText: 'Full article' };
const MARKDOWN = '![](loaf.jpg) ![](missing.jpg)';
const IMAGE_PATH = 'items/item-1/archive-0.image';

const httpServer = createServer((request, response) => {
  const origin = `http://${request.headers.host}`;
  const imageUrls = { 'loaf.jpg': `${origin}/loaf.jpg`, 'missing.jpg': `${origin}/missing.jpg` };
  const body = {
    '/api/v1/items/item-1/archive': JSON.stringify({ markdown: MARKDOWN, imageUrls }),
    '/loaf.jpg': 'pixels',
  }[request.url];
  response.writeHead(body ? 200 : 404).end(body);
});

beforeAll(() => once(httpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => httpServer.close().closeAllConnections());

let device;
let api;
beforeEach(async () => {
  device = createFakeDevice({ serverUrl: `http://127.0.0.1:${httpServer.address().port}` });
  ({ api } = await openDataLayer(device));
});

function storeTeaser(textLength) {
  const archive = { markdown: 'Teaser', imageUrls: {}, textLength };
  return device.files.writeText('items/item-1/archive.json', JSON.stringify(archive));
}

it.each([
  ['the stored archive of an unchanged article', ITEM.articleText.length, 'Teaser'],
  ['a stored archive that has no text length', undefined, 'Teaser'],
  ["the server's archive of a replaced article", 'Teaser'.length, MARKDOWN],
])('loads %s', async (_description, textLength, markdown) => {
  await storeTeaser(textLength);

  expect(await loadArchive(api, device.files, ITEM)).toMatchObject({ markdown });
});

it('reads an opened archive and its downloaded images without a network', async () => {
  await loadArchive(api, device.files, ITEM);
  await waitFor(async () => expect(await device.files.readText(IMAGE_PATH)).toBe('pixels'), { timeout: 15_000 });
  device.controls.setNetworkStatus('offline');

  const archive = await loadArchive(api, device.files, ITEM);

  expect(archive).toEqual({ markdown: MARKDOWN, imageUrls: { 'loaf.jpg': device.files.getUri(IMAGE_PATH) } });
});
