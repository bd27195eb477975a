import type { Feature } from '../../feature.ts';

export const syncFeature: Feature = {};
