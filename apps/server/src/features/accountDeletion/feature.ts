import type { Feature } from '../../feature.ts';

export const accountDeletionFeature: Feature = {};
