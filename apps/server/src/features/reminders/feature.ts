import type { Feature } from '../../feature.ts';

export const remindersFeature: Feature = {};
