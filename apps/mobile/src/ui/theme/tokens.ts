export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { badge: 8, thumbnail: 12, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { screenMargin: 16, icon: 20, touchTarget: 44, control: 52, floatingBar: 56 } as const;

/** In milliseconds. Reanimated skips its animations while Reduce Motion is on. */
export const durations = { short: 150, long: 250 } as const;
