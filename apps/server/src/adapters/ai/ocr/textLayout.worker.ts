import { findTextLayer } from './findTextLayer.ts';
import { scoreRuns, type TextRun } from './findTextRuns.ts';
import type { GreyscaleImage } from './greyscaleImage.ts';
import { getBounds, padRectangle, type Rectangle, type Size } from './rectangle.ts';
import { getMedian } from './statistics.ts';
import { maskTextLayer } from './textLayers.ts';

/** The share of the runs, longest first, that measure the text. Short runs can be texture, and their skew is inexact. */
const MEASURED_RUN_SHARE = 0.5;
/** A run that deviates further from the text's direction is texture. */
const MAX_SKEW_DEVIATION_DEGREES = 12;
const MAX_SAMPLE_COUNT = 6;
const BODY_MARGIN_GLYPH_HEIGHTS = 3;
const SAMPLE_MARGIN_GLYPH_HEIGHTS = 0.35;

export interface TextArea {
  region: Rectangle;
  glyphHeight: number;
}

export interface TextLayout {
  /** Dark text on white, whatever the lighting and colors of the photo. */
  flattenedImage: GreyscaleImage;
  /** `flattenedImage` with only the surroundings of the text. */
  maskedImage: GreyscaleImage;
  /** Encloses all text. */
  body: TextArea;
  /** The most prominent runs. They are quick to recognize, and show whether the image has text and which way up. */
  samples: TextArea[];
  /** The clockwise rotation that makes the lines horizontal. The text may then be upside down. */
  rotationDegrees: number;
}

/** Locates and measures the text of `image`. Returns null if nothing in it looks like text. */
export function analyzeTextLayout(image: GreyscaleImage): TextLayout | null {
  const layer = findTextLayer(image);
  if (layer.runs.length === 0) {
    return null;
  }

  const sortedRuns = layer.runs.toSorted((first, second) => scoreRuns([second]) - scoreRuns([first]));
  const skewDegrees = getMedian(selectMeasuredRuns(sortedRuns).map((run) => run.skewDegrees));
  const runs = sortedRuns.filter((run) => Math.abs(run.skewDegrees - skewDegrees) <= MAX_SKEW_DEVIATION_DEGREES);
  return {
    flattenedImage: layer.image,
    maskedImage: maskTextLayer({ image: layer.image, runs }),
    body: measureArea(runs, BODY_MARGIN_GLYPH_HEIGHTS, image),
    samples: runs.slice(0, MAX_SAMPLE_COUNT).map((run) => measureArea([run], SAMPLE_MARGIN_GLYPH_HEIGHTS, image)),
    rotationDegrees: (layer.isVertical ? 90 : 0) - skewDegrees,
  };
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
