import { addThumbnail } from '../../../test/addThumbnail';
import { openSignedInPhone } from '../../../test/testPhone';
import { setUpTestServer } from '../../../test/testServer';
import { getThumbnailPath } from '../storage/filePaths';

const OUTAGE_RESPONSE = {
  status: 503,
  body: JSON.stringify({ error: { code: 'service_unavailable', message: 'Try later' } }),
};

const server = setUpTestServer();

it('stores a thumbnail at the next sync after an outage', async () => {
  const { user, device, phone } = await openSignedInPhone(server);
  const item = await server.saveNote(user, 'Buy stamps');
  await addThumbnail(server, user, item);
  device.files.downloadFile.mockResolvedValueOnce(OUTAGE_RESPONSE);
  await expect(phone.syncAll()).rejects.toMatchObject({ code: 'service_unavailable' });

  await phone.syncAll();

  expect(await device.files.hasFile(getThumbnailPath(item.id))).toBe(true);
});
