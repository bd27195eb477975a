/** The forms of the extension's popup and the bookmarklet's window. It extends `baseStylesheet`. */
export const saveFormStylesheet = `
.window { padding: 16px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; align-content: start; }
.row { display: flex; align-items: center; gap: 12px; }
.row > div { min-width: 0; }
.row h1 { font-size: 1.5rem; line-height: 1.25; }
.tile {
  flex: none; display: grid; place-items: center; width: 44px; height: 44px; border-radius: 14px;
  background: var(--accent-tint); color: var(--accent-color); font: 600 1.375rem/1 var(--serif);
}
.tile svg { width: 22px; height: 22px; }
.tile.link { background: var(--link-tint); color: var(--link-color); }
.tile.warning { background: var(--warning-tint); color: var(--warning-color); }
.tile.danger { background: var(--danger-tint); color: var(--danger-color); }
.page { padding: 12px; }
.page-title {
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  font: 600 0.9375rem/1.33 var(--sans);
}
label { display: grid; gap: 6px; color: var(--textSecondary); font: 600 0.8125rem/1.38 var(--sans); }
label > span { padding-inline: 4px; }
label .field { min-height: 48px; padding: 12px 14px; font: 0.9375rem/1.44 var(--sans); resize: none; }
.stack .button { min-height: 48px; }
.banner {
  padding: 9px 14px; border-radius: 14px; font: 500 0.875rem/1.43 var(--sans);
  background: var(--danger-tint); color: var(--danger-color);
}
.banner.warning { background: var(--warning-tint); color: var(--warning-color); }
.banner.success { background: var(--accent-tint); color: var(--accent-color); }
`;
