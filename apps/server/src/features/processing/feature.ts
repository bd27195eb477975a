import type { Feature } from '../../feature.ts';

export const processingFeature: Feature = {};
