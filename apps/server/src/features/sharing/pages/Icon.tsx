import type { VNode } from 'preact';

/** Outlines on a 24-unit grid. The first six are named after the item types. */
const ICON_PATHS = {
  link: 'M9.5 14.5l5-5M11 6.5l1.5-1.5a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5L11.5 19A4.6 4.6 0 0 1 5 12.5L6.5 11',
  photo: 'M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM7 20l8.5-8.5L20 16M9 9h.01',
  voice: 'M9 6a3 3 0 0 1 6 0v5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4',
  location: 'M12 21c-4.5-4.5-7-7.8-7-11a7 7 0 0 1 14 0c0 3.2-2.5 6.5-7 11zM10 10a2 2 0 0 0 4 0 2 2 0 0 0-4 0',
  text: 'M4 6h16M4 12h11M4 18h13',
  tag: 'M5 9h15M4 15h15M10.5 4l-2 16M15.5 4l-2 16',
  back: 'M14.5 6l-6 6 6 6',
  open: 'M7 17L17 7M8.5 7H17v8.5',
  download: 'M12 4v11M7.5 10.5L12 15l4.5-4.5M5 20h14',
};

export function Icon({ name }: { name: keyof typeof ICON_PATHS }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
