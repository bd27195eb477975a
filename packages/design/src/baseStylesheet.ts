import { darkPalette, lightPalette, type Palette } from './colors.ts';

/** Example: `--surface: #FFFFFF; --accent-color: #0A7350; --accent-tint: #DDF0E6;` */
function formatCssVariables({ tones, ...colors }: Palette): string {
  const colorVariables = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  const toneVariables = Object.entries(tones).map(
    ([name, tone]) => `--${name}-color: ${tone.color}; --${name}-tint: ${tone.tint};`,
  );
  return [...colorVariables, ...toneVariables].join(' ');
}

/** The tokens and shared controls of the web pages and the extension. The host page declares the font faces. */
export const baseStylesheet = `
:root {
  color-scheme: light dark;
  --sans: 'Inter Variable', system-ui, sans-serif;
  --serif: 'Source Serif 4 Variable', Georgia, serif;
  ${formatCssVariables(lightPalette)}
}
@media (prefers-color-scheme: dark) { :root { ${formatCssVariables(darkPalette)} } }
:lang(ar), :lang(hi) { --sans: system-ui, sans-serif; --serif: system-ui, sans-serif; }
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body { background: var(--background); color: var(--text); font: 1rem/1.44 var(--sans); overflow-wrap: anywhere; }
h1 { font: 600 2rem/1.19 var(--serif); letter-spacing: -0.01em; }
h2 { font: 600 1.5rem/1.25 var(--serif); }
a { color: var(--accent-color); }
:focus-visible { outline: 2px solid var(--accent-color); outline-offset: 2px; }
.secondary { color: var(--textSecondary); }
.caption { color: var(--textSecondary); font-size: 0.8125rem; }
.card { background: var(--surface); border: 1px solid var(--border); border-radius: 20px; padding: 16px; }
.button {
  display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 8px 24px;
  border: 0; border-radius: 26px; background: var(--accent-color); color: var(--onAccent);
  font: 600 1rem/1.3 var(--sans); text-decoration: none; cursor: pointer;
}
.button.neutral { background: var(--fill); color: var(--text); }
.button:hover { opacity: 0.92; }
.button:active, .button:disabled { opacity: 0.7; }
.field {
  width: 100%; min-height: 52px; padding: 14px 16px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface); color: var(--text); font: inherit;
}
.field:focus-visible { outline-offset: -1px; }
.field::placeholder { color: var(--textSecondary); }
`;
