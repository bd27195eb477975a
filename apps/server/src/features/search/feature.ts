import type { Feature } from '../../feature.ts';

export const searchFeature: Feature = {};
