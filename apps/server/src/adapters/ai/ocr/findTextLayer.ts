import { findGlyphs, type Glyph } from './findGlyphs.ts';
import { findHorizontalRuns, findVerticalRuns, scoreRuns, type TextRun } from './findTextRuns.ts';
import { flattenBackground } from './flattenBackground.ts';
import { applyLevels, type GreyscaleImage, invertImage, getShareAboveMean, type Levels } from './greyscaleImage.ts';
import { mergeTextLayers, type TextLayer } from './textLayers.ts';
import { getBounds, padRectangle } from './rectangle.ts';

/** In glyph heights. Letters are closer than this and lines usually are not, which shows the direction of a text. */
const LETTER_GAP = 0.7;
/** In glyph heights. It spans the decimal point of a monospaced price. */
const WORD_GAP = 1.5;
/** In glyph heights. With it, the background outweighs even bold letters. */
const BACKGROUND_MARGIN = 0.25;
/** Half of the pixels of a texture are brighter than their mean. In dark text it is the larger share of the paper. */
const MIN_BACKGROUND_SHARE = 0.58;
/** Removes the grain of the paper. */
const NORMAL_LEVELS: Levels = { black: 0, white: 240 };
/** Restores faded thermal print, and amplifies the grain too. */
const FADED_LEVELS: Levels = { black: 170, white: 248 };
/** `FADED_LEVELS` apply if they reveal this many times as much text. */
const MIN_FADED_GAIN = 1.5;

interface Ink {
  /** The photo, or its negative for light text. */
  source: GreyscaleImage;
  image: GreyscaleImage;
  glyphs: Glyph[];
  isVertical: boolean;
  /** The amount of text, as by `scoreRuns`. */
  score: number;
}

/** Finds the dark, faded and light text of `image`, and returns it as one layer of dark ink on white. */
export function findTextLayer(image: GreyscaleImage): TextLayer & { isVertical: boolean } {
  const darkInk = separateDarkInk(image);
  const negative = invertImage(image);
  const lightInk = measureInk(negative, applyLevels(flattenBackground(negative), NORMAL_LEVELS));
  const [mainInk, otherInk] = lightInk.score > darkInk.score ? [lightInk, darkInk] : [darkInk, lightInk];
  const findRuns = mainInk.isVertical ? findVerticalRuns : findHorizontalRuns;

  function buildLayer(ink: Ink): TextLayer {
    return { image: ink.image, runs: selectDarkOnLight(findRuns(ink.glyphs, WORD_GAP), ink.source) };
  }
  return { ...mergeTextLayers(buildLayer(mainInk), buildLayer(otherInk)), isVertical: mainInk.isVertical };
}

function separateDarkInk(source: GreyscaleImage): Ink {
  const flattenedImage = flattenBackground(source);
  const normalInk = measureInk(source, applyLevels(flattenedImage, NORMAL_LEVELS));
  const fadedInk = measureInk(source, applyLevels(flattenedImage, FADED_LEVELS));
  return fadedInk.score > MIN_FADED_GAIN * normalInk.score ? fadedInk : normalInk;
}

function measureInk(source: GreyscaleImage, image: GreyscaleImage): Ink {
  const glyphs = findGlyphs(image);
  const horizontalScore = scoreRuns(selectDarkOnLight(findHorizontalRuns(glyphs, LETTER_GAP), source));
  const verticalScore = scoreRuns(selectDarkOnLight(findVerticalRuns(glyphs, LETTER_GAP), source));
  return {
    source,
    image,
    glyphs,
    isVertical: verticalScore > horizontalScore,
    score: Math.max(horizontalScore, verticalScore),
  };
}

/** Drops textures, and the gaps between light letters, which look like dark letters. */
function selectDarkOnLight(runs: TextRun[], source: GreyscaleImage): TextRun[] {
  return runs.filter(({ glyphs, glyphHeight }) => {
    const margin = BACKGROUND_MARGIN * glyphHeight;
    const surroundings = padRectangle(getBounds(glyphs), { width: margin, height: margin }, source);
    return getShareAboveMean(source, surroundings) >= MIN_BACKGROUND_SHARE;
  });
}
