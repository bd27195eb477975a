import type { Feature } from '../../feature.ts';

export const messengerFeature: Feature = {};
