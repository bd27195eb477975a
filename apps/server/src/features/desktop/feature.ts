import type { Feature } from '../../feature.ts';

export const desktopFeature: Feature = {};
