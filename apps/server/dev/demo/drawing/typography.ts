import { fileURLToPath } from 'node:url';
import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

const FONT_DIRECTORY = new URL('../../../../mobile/assets/fonts/', import.meta.url);

type FontName = 'Inter-Regular' | 'Inter-SemiBold' | 'SourceSerif4-SemiBold';

/** Returns a value for `context.font`. The app's own font files make a drawing the same on every machine. */
export function loadFont(name: FontName, sizePixels: number): string {
  if (!GlobalFonts.has(name)) {
    GlobalFonts.registerFromPath(fileURLToPath(new URL(`${name}.ttf`, FONT_DIRECTORY)), name);
  }
  return `${sizePixels}px "${name}"`;
}

/** Splits `text` into lines that fit `maxWidth` in the context's font. */
export function wrapText(context: Pick<SKRSContext2D, 'measureText'>, text: string, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    const extendedLine = `${line} ${word}`.trim();
    if (context.measureText(extendedLine).width > maxWidth) {
      lines.push(line);
      line = word;
    } else {
      line = extendedLine;
    }
  }
  return [...lines, line];
}
