export * from './baseStylesheet.ts';
export * from './colors.ts';
