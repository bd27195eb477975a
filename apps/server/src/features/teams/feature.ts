import type { Feature } from '../../feature.ts';

export const teamsFeature: Feature = {};
