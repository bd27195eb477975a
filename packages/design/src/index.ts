export * from './baseStylesheet.ts';
export * from './colors.ts';
export * from './saveFormStylesheet.ts';
