import { findGlyphs, type Glyph } from './findGlyphs.ts';
import { findHorizontalRuns, findVerticalRuns, type TextRun } from './findTextRuns.ts';
import { flattenBackground, invertImage } from './flattenBackground.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import { mergeTextLayers, type TextLayer } from './mergeTextLayers.ts';
import { getBounds, padRectangle, type Rectangle, type Size } from './rectangle.ts';
import { getMedian, getSum } from './statistics.ts';

/** In glyph heights. Letters are closer than this and lines usually are not, which shows the direction of a text. */
const LETTER_GAP = 0.7;
/** In glyph heights. It spans the decimal point of a monospaced price. */
const WORD_GAP = 1.5;
/** The share of the runs, longest first, that measure the text. Short runs can be texture, and their skew is inexact. */
const MEASURED_RUN_SHARE = 0.5;
const MAX_SAMPLE_COUNT = 8;
const BODY_MARGIN_GLYPH_HEIGHTS = 3;
const SAMPLE_MARGIN_GLYPH_HEIGHTS = 0.35;

export interface TextArea {
  region: Rectangle;
  glyphHeight: number;
}

export interface TextLayout {
  /** Dark text on white, whatever the lighting and colors of the photo. */
  flattenedImage: GreyscaleImage;
  /** Encloses all text. */
  body: TextArea;
  /** The most prominent runs. They are quick to recognize, and show whether the image has text and which way up. */
  samples: TextArea[];
  /** The clockwise rotation that makes the lines horizontal. The text may then be upside down. */
  rotationDegrees: number;
}

/** Locates and measures the text of `image`. Returns null if nothing in it looks like text. */
export function analyzeTextLayout(image: GreyscaleImage): TextLayout | null {
  const darkText = separateInk(image);
  const lightText = separateInk(invertImage(image));
  const isVertical = getVerticalLead(darkText.glyphs) + getVerticalLead(lightText.glyphs) > 0;
  const findRuns = isVertical ? findVerticalRuns : findHorizontalRuns;

  const darkLayer: TextLayer = { image: darkText.image, runs: findRuns(darkText.glyphs, WORD_GAP) };
  const lightLayer: TextLayer = { image: lightText.image, runs: findRuns(lightText.glyphs, WORD_GAP) };
  const isDarkMode = scoreRuns(lightLayer.runs) > scoreRuns(darkLayer.runs);
  const layer = isDarkMode ? mergeTextLayers(lightLayer, darkLayer) : mergeTextLayers(darkLayer, lightLayer);
  if (layer.runs.length === 0) {
    return null;
  }

  const runs = layer.runs.toSorted((first, second) => scoreRuns([second]) - scoreRuns([first]));
  const skewDegrees = getMedian(selectMeasuredRuns(runs).map((run) => run.skewDegrees));
  return {
    flattenedImage: layer.image,
    body: measureArea(runs, BODY_MARGIN_GLYPH_HEIGHTS, image),
    samples: runs.slice(0, MAX_SAMPLE_COUNT).map((run) => measureArea([run], SAMPLE_MARGIN_GLYPH_HEIGHTS, image)),
    rotationDegrees: (isVertical ? 90 : 0) - skewDegrees,
  };
}

function separateInk(image: GreyscaleImage): { image: GreyscaleImage; glyphs: Glyph[] } {
  const flattenedImage = flattenBackground(image);
  return { image: flattenedImage, glyphs: findGlyphs(flattenedImage) };
}

function getVerticalLead(glyphs: Glyph[]): number {
  return scoreRuns(findVerticalRuns(glyphs, LETTER_GAP)) - scoreRuns(findHorizontalRuns(glyphs, LETTER_GAP));
}

/** The length of the runs in pixels, each less one glyph height, so that a squarish cluster scores little. */
function scoreRuns(runs: TextRun[]): number {
  return getSum(runs.map((run) => (run.aspectRatio - 1) * run.glyphHeight));
}

function selectMeasuredRuns(sortedRuns: TextRun[]): TextRun[] {
  return sortedRuns.slice(0, Math.ceil(sortedRuns.length * MEASURED_RUN_SHARE));
}

function measureArea(sortedRuns: TextRun[], marginGlyphHeights: number, imageSize: Size): TextArea {
  const glyphHeight = getMedian(selectMeasuredRuns(sortedRuns).map((run) => run.glyphHeight));
  const margin = marginGlyphHeights * glyphHeight;
  const bounds = getBounds(sortedRuns.flatMap((run) => run.glyphs));
  return { region: padRectangle(bounds, { width: margin, height: margin }, imageSize), glyphHeight };
}
