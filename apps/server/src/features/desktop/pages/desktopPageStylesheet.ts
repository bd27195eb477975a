import { saveFormStylesheet } from '@save-search/design';

export const desktopPageStylesheet = `${saveFormStylesheet}
main { display: grid; gap: 32px; max-width: 960px; margin: auto; padding: 48px 16px; }
.hero { justify-items: center; text-align: center; }
.hero .tile { width: 72px; height: 72px; border-radius: 22px; }
.hero .tile svg { width: 36px; height: 36px; }
.hero h1 { font-size: clamp(2rem, 5vw, 2.75rem); }
.hero p { max-width: 420px; }
.methods { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr)); gap: 16px; }
.methods .card { padding: 24px; }
ol { display: grid; gap: 24px; margin-top: 20px; padding: 20px 0 0; border-top: 1px solid var(--border); }
li.stack { position: relative; padding-inline-start: 40px; counter-increment: step; }
li::before {
  content: counter(step); position: absolute; inset-inline-start: 0; top: -2px; width: 28px; border-radius: 14px;
  background: var(--accent-tint); color: var(--accent-color); font: 600 0.875rem/28px var(--sans); text-align: center;
}
code { padding: 12px 14px; border-radius: 16px; background: var(--fill); font: 500 0.9375rem/1.44 var(--sans); user-select: all; }
#bookmarklet { border: 1.5px dashed; background: var(--accent-tint); color: var(--accent-color); cursor: grab; }
#bookmarklet svg { flex: none; width: 20px; }
`;
