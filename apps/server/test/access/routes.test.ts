import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from '../testServer.ts';
import { ACCESS_MATRIX } from './accessMatrix.ts';
import { createScenario, PRIVATE_TEXT } from './scenario.ts';

const API_PREFIX = '/api/v1';
/** In ascending order of privilege, so that a refusal never follows from an earlier role's deletion. */
const ROLES = ['anonymous', 'stranger', 'removedMember', 'invitedPerson', 'member', 'owner'] as const;

const authenticatedRoutes = [];

function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url, config }) => {
    // A fake, such as the checkout page, is a Fastify instance too.
    const isApi = fastify.hasRequestDecorator('user');
    if (isApi && !config?.isPublic && method !== 'HEAD' && method !== 'OPTIONS') {
      authenticatedRoutes.push(`${method} ${url.replace(API_PREFIX, '')}`);
    }
  });
}

subscribe('fastify.initialization', recordRoutes);
const server = await startTestServer();
unsubscribe('fastify.initialization', recordRoutes);
afterAll(server.stop);

const readOnlyScenario = await createScenario(server);

it('has a row in ACCESS_MATRIX for each authenticated route', () => {
  expect(ACCESS_MATRIX.map(([route]) => route).sort()).toEqual(authenticatedRoutes.sort());
});

async function sendRequests(route, buildRequest) {
  const [method, pattern] = route.split(' ');
  const scenario = method === 'GET' ? readOnlyScenario : await createScenario(server);
  const statusesByRole = {};
  const nonOwnerBodies = [];

  for (const role of ROLES) {
    const { params, query, body } = buildRequest?.(scenario, role) ?? {};
    const path = pattern.replace(/:(\w+)/g, (_match, name) => params[name]);
    const url = `${API_PREFIX}${path}?${new URLSearchParams(query)}`;
    const response = await server.sendRequest(scenario.users[role], method, url, body);
    statusesByRole[role] = response.status;
    if (role !== 'owner') {
      nonOwnerBodies.push(response.body);
    }
  }
  return { statusesByRole, nonOwnerBodies };
}

for (const [route, expectedStatuses, buildRequest] of ACCESS_MATRIX) {
  describe(route, () => {
    let responses;
    beforeAll(async () => {
      responses = await sendRequests(route, buildRequest);
    });

    it('gives each role its status', () => {
      expect(responses.statusesByRole).toEqual(expectedStatuses);
    });

    it('hides private data from other roles', () => {
      expect(JSON.stringify(responses.nonOwnerBodies)).not.toContain(PRIVATE_TEXT);
    });
  });
}
