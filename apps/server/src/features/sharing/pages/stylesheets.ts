import { ITEM_TYPES } from '@save-search/contract';

const toneRules = ITEM_TYPES.map(
  (type) => `[data-type=${type}] { --color: var(--${type}-color); --tint: var(--${type}-tint); }`,
).join('\n');

const commonStylesheet = `
${toneRules}
.page { display: flex; flex-direction: column; min-height: 100dvh; margin: auto; padding: 0 16px; }
.narrow { max-width: 672px; }
.wide { max-width: 1072px; }
main { flex: 1; }
footer { padding: 40px 16px 24px; text-align: center; text-wrap: balance; }
.brand { display: flex; align-items: center; gap: 10px; padding: clamp(16px, 3vw, 32px) 0; font: 600 1.125rem var(--serif); }
.logo { width: 32px; height: 32px; padding: 7px; border-radius: 10px; background: var(--accent-color); color: var(--onAccent); }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round; }
.meta { display: flex; align-items: center; gap: 6px; color: var(--textSecondary); font-size: 0.875rem; }
.meta .icon { width: 16px; height: 16px; color: var(--color); }
.thumbnail { position: relative; display: grid; place-items: center; overflow: hidden; container-type: size;
  background: var(--tint); color: var(--color); }
.thumbnail .icon { width: 30cqh; height: 30cqh; stroke-width: 1.5; }
.thumbnail .waveform { width: 76%; height: 40cqh; }
.cover, .place { position: absolute; width: 100%; height: 100%; object-fit: cover; }
.paper { position: absolute; top: 12%; width: 62%; border-radius: 4px; box-shadow: 0 4px 24px #0002; }
.initial { font: 600 36cqh var(--serif); text-transform: uppercase; }
.quotation-mark { height: 0.45em; font: 600 70cqh/1 var(--serif); }
.quotation-mark::before { content: '“'; }
.waveform { stroke: var(--color); stroke-width: 5; stroke-linecap: round; }
`;

export const itemStylesheet = `${commonStylesheet}
article { display: grid; grid-template-columns: minmax(0, 1fr); gap: clamp(16px, 3vw, 24px); }
article h1 { margin-bottom: 6px; font-size: clamp(1.625rem, 5vw, 2.25rem); }
.back { display: inline-flex; align-items: center; gap: 4px; min-height: 44px; margin-bottom: 16px; padding-inline: 10px 18px;
  border: 1px solid var(--border); border-radius: 22px; background: var(--surface); color: inherit; font-weight: 600;
  text-decoration: none; }
.back:hover { background: var(--fill); }
[dir=rtl] .back .icon { scale: -1 1; }
.thumbnail { aspect-ratio: 1.9; border-radius: 20px; }
[data-type=document] .thumbnail { aspect-ratio: 1.5; }
.full-photo { justify-self: center; border-radius: 20px; }
.full-photo img, video { display: block; width: 100%; height: auto; border-radius: 20px; background: var(--tint); }
video { max-height: 80vh; }
.player { display: grid; gap: 20px; padding: clamp(20px, 4vw, 32px); border-radius: 20px; background: var(--tint); }
.player .waveform { width: 100%; height: clamp(64px, 14vw, 104px); }
audio { width: 100%; }
audio::-webkit-media-controls-enclosure { background: var(--surface); }
.note { display: grid; gap: 12px; padding: clamp(24px, 6vw, 48px); border-radius: 20px; background: var(--tint); }
.note .quotation-mark { color: var(--color); font-size: 4rem; }
.note p { font: clamp(1.25rem, 4vw, 1.5rem)/1.5 var(--serif); white-space: pre-wrap; }
.extract { padding: clamp(16px, 3vw, 24px); white-space: pre-wrap; }
.extract h2 { margin-bottom: 8px; color: var(--textSecondary); font: 600 0.8125rem var(--sans); }
.prose { font: 1.1875rem/1.58 var(--serif); }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.actions:empty { display: none; }
@media (max-width: 520px) { .actions .button { flex: auto; } }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
`;

export const tagStylesheet = `${commonStylesheet}
.tag-heading { display: flex; align-items: center; gap: 16px; margin: 8px 0 clamp(20px, 3vw, 32px); }
.tag-heading h1 { font-size: clamp(2rem, 5vw, 2.5rem); line-height: 1.1; }
.tag-heading .icon { width: 64px; height: 64px; padding: 16px; border-radius: 20px;
  background: var(--accent-tint); color: var(--accent-color); }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(40vw, 220px), 1fr)); gap: clamp(10px, 2vw, 16px); }
.grid .card { display: flex; flex-direction: column; padding: 8px 8px 14px; color: inherit; text-decoration: none; }
.grid .card:hover { border-color: var(--color); }
.grid .card:active { background: var(--fill); }
.grid h2 { display: -webkit-box; margin: 10px 6px 6px; overflow: hidden; font: 600 1rem/1.3 var(--sans);
  -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.thumbnail { aspect-ratio: 4 / 3; border-radius: 12px; }
.meta { margin: auto 6px 0; font-size: 0.8125rem; }
.meta span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.empty { padding: 64px 24px; text-align: center; }
.next { display: flex; max-width: 320px; margin: 24px auto 0; }
`;
