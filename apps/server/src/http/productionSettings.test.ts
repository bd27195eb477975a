import { randomUUID } from 'node:crypto';
import { buildRequest } from '../../test/buildRequest.ts';
import { startTestServer } from '../../test/testServer.ts';
import { startApi } from './startApi.ts';

const server = await startTestServer();
const settings = {
  ...server.services.settings,
  trustedProxies: ['loopback'],
  iosAppId: 'TEAM123.com.example.savesearch',
  androidPackageName: 'com.example.savesearch',
  androidCertificateFingerprints: ['AB:CD'],
};
const api = await startApi({ ...server.services, settings }, { host: '127.0.0.1', port: 0 });
afterAll(() => api.stop().then(server.stop));

it('serves the association file of iOS', async () => {
  const { applinks } = await server.callApi(null, 'GET', `${api.url}/.well-known/apple-app-site-association`);

  expect(applinks.details).toEqual([
    { appIDs: ['TEAM123.com.example.savesearch'], components: expect.arrayContaining([{ '/': '/sign-in' }]) },
  ]);
});

it('serves the asset links of Android', async () => {
  expect(await server.callApi(null, 'GET', `${api.url}/.well-known/assetlinks.json`)).toMatchObject([
    { target: { package_name: 'com.example.savesearch', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

it('limits the sign-in emails of each forwarded address separately', async () => {
  async function requestEmail(address) {
    const request = buildRequest('POST', { 'x-forwarded-for': address }, { email: `${randomUUID()}@example.com` });
    return (await fetch(`${api.url}/api/v1/auth/magic-links`, request)).status;
  }
  await Promise.all(Array.from({ length: 60 }, () => requestEmail('198.18.0.1')));

  expect([await requestEmail('198.18.0.1'), await requestEmail('198.18.0.2')]).toEqual([429, 204]);
});
