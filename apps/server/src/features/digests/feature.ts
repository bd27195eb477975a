import type { Feature } from '../../feature.ts';

export const digestsFeature: Feature = {};
