import type { Glyph } from './findGlyphs.ts';
import { getBounds, getCenter, getVerticalOverlap, type Rectangle, transposeRectangle } from './rectangle.ts';
import { getMedian, getSum } from './statistics.ts';

const MIN_GLYPH_HEIGHT_PX = 5;
/** More than any letter has: such a component is a texture. */
const MAX_STROKES_PER_COLUMN = 4;
/** Of the taller of two neighboring glyphs to the shorter. */
const MAX_HEIGHT_RATIO = 2;
/** As a fraction of the shorter glyph's height. */
const MIN_VERTICAL_OVERLAP = 0.65;
/** About three letters. */
const MIN_STROKE_COUNT = 4;
/** Strokes per glyph height of length. Barcodes have more, rules and edges have fewer. */
const STROKE_DENSITY_RANGE = { min: 0.7, max: 5 };
/** A run's length in glyph heights. */
const MIN_ASPECT_RATIO = 1.5;
/** Neighboring letters share their top or bottom edge within this fraction of their height. Textures rarely do. */
const MAX_EDGE_OFFSET = 0.12;

/** Neighboring glyphs of similar height along one line: a word or a phrase. */
export interface TextRun {
  glyphs: Rectangle[];
  glyphHeight: number;
  /** The run's length divided by `glyphHeight`. */
  aspectRatio: number;
  /** The clockwise deviation from its axis. */
  skewDegrees: number;
}

/** `maxGap` is the widest gap inside a run, in glyph heights. */
export function findHorizontalRuns(glyphs: Glyph[], maxGap: number): TextRun[] {
  const candidates = glyphs.filter(
    (glyph) => glyph.height >= MIN_GLYPH_HEIGHT_PX && glyph.strokesPerColumn <= MAX_STROKES_PER_COLUMN,
  );
  return chainGlyphs(candidates, maxGap).flatMap((chain) => measureChain(chain) ?? []);
}

export function findVerticalRuns(glyphs: Glyph[], maxGap: number): TextRun[] {
  const transposedGlyphs = glyphs.map((glyph) => ({
    ...transposeRectangle(glyph),
    strokesPerRow: glyph.strokesPerColumn,
    strokesPerColumn: glyph.strokesPerRow,
  }));
  return findHorizontalRuns(transposedGlyphs, maxGap).map((run) => ({
    ...run,
    glyphs: run.glyphs.map(transposeRectangle),
    skewDegrees: -run.skewDegrees,
  }));
}

/** The length of the runs in pixels, each less one glyph height, so that a squarish cluster scores little. */
export function scoreRuns(runs: TextRun[]): number {
  return getSum(runs.map((run) => (run.aspectRatio - 1) * run.glyphHeight));
}

interface Chain {
  glyphs: Glyph[];
  first: Glyph;
  last: Glyph;
}

/** Sweeps from left to right and appends each glyph to a chain that ends just before it. */
function chainGlyphs(glyphs: Glyph[], maxGap: number): Chain[] {
  const chains: Chain[] = [];
  let openChains: Chain[] = [];
  for (const glyph of glyphs.toSorted((first, second) => first.left - second.left)) {
    openChains = openChains.filter(({ last }) => glyph.left <= last.left + last.width + maxGap * last.height);
    const chain = openChains.find(({ last }) => areAligned(last, glyph));
    if (chain) {
      chain.glyphs.push(glyph);
      chain.last = glyph;
    } else {
      const newChain = { glyphs: [glyph], first: glyph, last: glyph };
      chains.push(newChain);
      openChains.push(newChain);
    }
  }
  return chains;
}

function areAligned(first: Glyph, second: Glyph): boolean {
  const heightRatio = Math.max(first.height, second.height) / Math.min(first.height, second.height);
  return heightRatio <= MAX_HEIGHT_RATIO && getVerticalOverlap(first, second) >= MIN_VERTICAL_OVERLAP;
}

/** Returns null if the chain lacks the proportions of text. */
function measureChain({ glyphs, first, last }: Chain): TextRun | null {
  const strokeCount = getSum(glyphs.map((glyph) => glyph.strokesPerRow));
  if (strokeCount < MIN_STROKE_COUNT) {
    return null;
  }

  const glyphHeight = getMedian(glyphs.map((glyph) => glyph.height));
  const aspectRatio = getBounds(glyphs).width / glyphHeight;
  const strokeDensity = strokeCount / aspectRatio;
  const hasTextDensity = strokeDensity >= STROKE_DENSITY_RANGE.min && strokeDensity <= STROKE_DENSITY_RANGE.max;
  if (aspectRatio < MIN_ASPECT_RATIO || !hasTextDensity) {
    return null;
  }

  const [start, end] = [getCenter(first), getCenter(last)];
  const skewRadians = Math.atan2(end.y - start.y, end.x - start.x);
  if (getMedianEdgeOffset(glyphs, Math.tan(skewRadians)) > MAX_EDGE_OFFSET * glyphHeight) {
    return null;
  }
  return { glyphs, glyphHeight, aspectRatio, skewDegrees: (skewRadians * 180) / Math.PI };
}

function getMedianEdgeOffset(glyphs: Glyph[], slope: number): number {
  const offsets = glyphs.slice(1).map((glyph, index) => {
    const previous = glyphs[index] ?? glyph;
    const topOffset = glyph.top - previous.top - slope * (getCenter(glyph).x - getCenter(previous).x);
    return Math.min(Math.abs(topOffset), Math.abs(topOffset + glyph.height - previous.height));
  });
  return getMedian(offsets);
}
