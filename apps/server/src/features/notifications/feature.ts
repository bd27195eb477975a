import { registerPushDeviceEndpoint, unregisterPushDeviceEndpoint } from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { deleteExpiredOutboundMessages, sendMessageJob } from './outboundMessages.ts';
import { registerPushDevice, unregisterPushDevice } from './pushDevices.ts';
import { deleteFullBuckets } from './sendLimits.ts';
import { sendOutboundMessage } from './sendOutboundMessage.ts';
import { sendPush, sendPushJob } from './sendPush.ts';

export const notificationsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({
      ...registerPushDeviceEndpoint,
      handler: (request) => registerPushDevice(services, request, request.body),
    });
    app.route({ ...unregisterPushDeviceEndpoint, handler: (request) => unregisterPushDevice(services, request) });
  },
  jobHandlers: [createJobHandler(sendMessageJob, sendOutboundMessage), createJobHandler(sendPushJob, sendPush)],
  schedules: [
    { name: 'delete_expired_outbound_messages', intervalMs: HOUR_MS, runSchedule: deleteExpiredOutboundMessages },
    { name: 'delete_full_send_buckets', intervalMs: HOUR_MS, runSchedule: deleteFullBuckets },
  ],
};
