import { createLinkCodeEndpoint, unlinkMessengerEndpoint } from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { handleMessage } from './handleMessage.ts';
import { unlinkIdentity } from './identities.ts';
import { deleteExpiredInboundMessages } from './inboundMessages.ts';
import { createLinkCode, deleteExpiredLinkCodes } from './linkCodes.ts';
import { handleMediaMessageJob, handleMessageJob } from './messageJobs.ts';
import { registerWebhookRoutes } from './webhook.ts';

export const messengerFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...createLinkCodeEndpoint, handler: ({ user }) => createLinkCode(services, user) });
    app.route({ ...unlinkMessengerEndpoint, handler: ({ user }) => unlinkIdentity(services.database, user) });
    registerWebhookRoutes(app, services);
  },
  jobHandlers: [
    createJobHandler(handleMessageJob, handleMessage),
    createJobHandler(handleMediaMessageJob, handleMessage),
  ],
  schedules: [
    { name: 'delete_expired_inbound_messages', intervalMs: HOUR_MS, runSchedule: deleteExpiredInboundMessages },
    { name: 'delete_expired_link_codes', intervalMs: HOUR_MS, runSchedule: deleteExpiredLinkCodes },
  ],
};
