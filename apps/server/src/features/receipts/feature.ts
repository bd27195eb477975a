import type { Feature } from '../../feature.ts';

export const receiptsFeature: Feature = {};
