import { randomUUID } from 'node:crypto';
import { PRIVATE_TEXT, type Scenario } from './scenario.ts';

type Role = keyof Scenario['users'];
type Statuses = Record<Role, number>;

interface RequestParts {
  params?: Record<string, string | null | undefined>;
  query?: Record<string, string>;
  body?: object;
}

/** A method and URL pattern under `/api/v1`, each role's expected status, and the request that each role sends. */
type Row = [route: string, statuses: Statuses, buildRequest?: (scenario: Scenario, role: Role) => RequestParts];

/** For a route that acts on the caller's own account. */
function allowSignedIn(status: number): Statuses {
  return {
    anonymous: 401,
    stranger: status,
    removedMember: status,
    invitedPerson: status,
    member: status,
    owner: status,
  };
}

/** A role without access cannot tell that the resource exists. */
function allowOnly(statuses: Partial<Statuses>): Statuses {
  return { ...allowSignedIn(404), ...statuses };
}

/** Sends the ID of one of the scenario's resources as `:id`. */
function targetResource(idName: keyof Scenario & `${string}Id`, body?: object) {
  return (scenario: Scenario) => ({ params: { id: scenario[idName] }, body });
}

const VIEWER_STATUSES = allowOnly({ owner: 200, member: 200, invitedPerson: 200 });

// prettier-ignore
export const ACCESS_MATRIX: Row[] = [
  ['GET /account', allowSignedIn(200)],
  ['PATCH /account', allowSignedIn(200), () => ({ body: { locale: 'de' } })],
  ['DELETE /account', allowSignedIn(204)],
  ['DELETE /auth/sessions/current', allowSignedIn(204)],
  ['GET /timezones', allowSignedIn(200)],

  ['GET /automations', allowSignedIn(200)],
  ['POST /automations', allowOnly({ owner: 200 }), ({ tagId }) => ({ body: { kind: 'receipt', triggerTagId: tagId } })],
  ['PATCH /automations/:id', allowOnly({ owner: 200 }), targetResource('automationId', { monthlySummary: false })],
  ['DELETE /automations/:id', allowOnly({ owner: 204 }), targetResource('automationId')],
  ['GET /automations/:id/export', allowOnly({ owner: 200 }),
    ({ automationId }) => ({ params: { id: automationId }, query: { format: 'csv' } })],
  ['GET /automations/:id/months', allowOnly({ owner: 200 }), targetResource('automationId')],
  ['GET /automations/:id/rows', allowOnly({ owner: 200 }), targetResource('automationId')],
  ['POST /automations/:id/trigger', allowOnly({ owner: 200 }),
    targetResource('automationId', { triggerTagName: 'receipt' })],
  ['PATCH /receipt-rows/:id', allowOnly({ owner: 200 }), targetResource('receiptRowId', { amount: '1.00' })],

  ['POST /billing/checkout-sessions', allowSignedIn(200), () => ({ body: { billingPeriod: 'yearly' } })],
  // No user of the scenario has started a checkout.
  ['POST /billing/portal-sessions', allowSignedIn(404)],
  ['GET /billing/prices', allowSignedIn(200)],
  ['GET /billing/subscription', allowSignedIn(200)],
  ['POST /billing/subscription/refresh', allowSignedIn(200)],

  ['GET /desktop/token', allowSignedIn(200)],
  ['POST /desktop/token', allowSignedIn(200)],

  ['GET /export', allowSignedIn(200)],

  ['GET /imports', allowSignedIn(200)],
  ['POST /imports', allowSignedIn(200), () => ({ query: { source: 'pocket' }, body: Buffer.from('url') })],
  ['GET /imports/:id', allowOnly({ owner: 200 }), targetResource('importId')],
  ['GET /imports/:id/skipped-records', allowOnly({ owner: 200 }), targetResource('importId')],

  ['GET /items', allowSignedIn(200)],
  ['POST /items', allowSignedIn(200), () => ({ body: { id: randomUUID(), type: 'text', note: 'Idea' } })],
  ['GET /items/:id', allowOnly({ owner: 200 }), targetResource('itemId')],
  ['PATCH /items/:id', allowOnly({ owner: 200 }), targetResource('itemId', { title: 'News' })],
  ['GET /items/:id/archive', allowOnly({ owner: 200 }), targetResource('privateItemId')],
  ['PUT /items/:id/public-link', allowOnly({ owner: 200 }), targetResource('itemId', { isEnabled: true })],
  ['POST /items/:id/retry', allowOnly({ owner: 200 }), targetResource('itemId')],
  ['GET /items/:id/word-boxes', allowOnly({ owner: 200 }), targetResource('itemId')],
  ['DELETE /trash', allowSignedIn(204)],
  ['POST /uploads', allowSignedIn(200),
    () => ({ body: { id: randomUUID(), fileName: 'a.txt', mimeType: 'text/plain', sizeBytes: 1 } })],

  ['POST /messenger/link-codes', allowSignedIn(200)],
  ['DELETE /messenger/link', allowSignedIn(204)],

  ['PUT /push-device', allowSignedIn(204), () => ({ body: { provider: 'fcm', token: randomUUID() } })],
  ['DELETE /push-device', allowSignedIn(204)],

  ['GET /reminders', allowSignedIn(200)],
  ['POST /reminders', allowOnly({ owner: 200 }),
    ({ itemId }) => ({ body: { id: randomUUID(), itemId, dueAt: '2099-01-01T09:00:00Z' } })],
  ['PATCH /reminders/:id', allowOnly({ owner: 200 }), targetResource('reminderId', { dueAt: '2099-01-01T09:00:00Z' })],
  ['DELETE /reminders/:id', allowOnly({ owner: 204 }), targetResource('reminderId')],

  ['GET /search', allowSignedIn(200), () => ({ query: { q: PRIVATE_TEXT.slice(0, 6) } })],
  ['GET /search/related', allowSignedIn(200), () => ({ query: { q: 'news' } })],

  ['GET /shared-tags', allowSignedIn(200)],
  ['DELETE /shared-tags/:id', allowOnly({ invitedPerson: 204 }), targetResource('tagId')],
  ['GET /shared-tags/:id/items', VIEWER_STATUSES, targetResource('tagId')],
  ['POST /shared-tags/:id/items', allowOnly({ owner: 403, member: 204, invitedPerson: 403 }),
    ({ tagId, teamId, memberItemIds }) => ({ params: { id: tagId }, body: { teamId, itemIds: memberItemIds } })],
  ['GET /shared-tags/:id/items/:itemId', VIEWER_STATUSES, ({ tagId, itemId }) => ({ params: { id: tagId, itemId } })],
  ['DELETE /shared-tags/:id/items/:itemId', allowOnly({ owner: 204, member: 204 }),
    ({ tagId, memberItemIds }, role) => ({ params: { id: tagId, itemId: memberItemIds[role === 'owner' ? 1 : 0] } })],

  ['POST /sync/items', allowSignedIn(200), ({ itemId }) => ({ body: { ids: [itemId] } })],
  ['POST /sync/pull', allowSignedIn(200), () => ({ body: { cursor: null, windowSize: 10, retainedIds: [] } })],

  ['GET /tags', allowSignedIn(200)],
  ['PATCH /tags/:id', allowOnly({ owner: 204 }), targetResource('tagId', { name: 'studies' })],
  ['DELETE /tags/:id', allowOnly({ owner: 204 }), targetResource('tagId')],
  ['POST /tags/:id/approvals', allowOnly({ owner: 204 }), targetResource('tagId', { itemIds: [randomUUID()] })],
  ['GET /tags/:id/merge', allowOnly({ owner: 200 }),
    ({ tagId, privateTagId }) => ({ params: { id: tagId }, query: { targetTagId: privateTagId } })],
  ['POST /tags/:id/merge', allowOnly({ owner: 204 }),
    ({ tagId, privateTagId }) => ({ params: { id: tagId }, body: { targetTagId: privateTagId } })],
  ['GET /tags/:id/pending-items', allowOnly({ owner: 200 }), targetResource('tagId')],
  ['POST /tags/:id/shares', allowOnly({ owner: 200 }),
    targetResource('tagId', { audience: { mode: 'link' }, confirmedItemCount: 1 })],
  ['DELETE /tag-shares/:id', allowOnly({ owner: 204 }), targetResource('shareId')],

  ['GET /teams', allowSignedIn(200)],
  ['POST /teams', allowSignedIn(200), () => ({ body: { name: 'Family' } })],
  ['PATCH /teams/:id', allowOnly({ owner: 204 }), targetResource('teamId', { name: 'Family' })],
  ['DELETE /teams/:id', allowOnly({ owner: 204 }), targetResource('teamId')],
  ['POST /teams/:id/invite-token', allowOnly({ owner: 204 }), targetResource('teamId')],
  ['DELETE /teams/:id/members/:userId', allowOnly({ owner: 204 }),
    ({ teamId, memberId }) => ({ params: { id: teamId, userId: memberId } })],
  ['DELETE /teams/:id/membership', allowOnly({ owner: 403, member: 204 }), targetResource('teamId')],
  ['GET /team-invites/:inviteToken', allowSignedIn(200), ({ inviteToken }) => ({ params: { inviteToken } })],
  ['POST /team-invites/:inviteToken/acceptance', allowSignedIn(204),
    ({ inviteToken }) => ({ params: { inviteToken } })],
];
