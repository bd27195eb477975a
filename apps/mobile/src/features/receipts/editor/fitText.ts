import type { WordBox } from '@save-search/contract';

export interface Size {
  width: number;
  height: number;
}

/** The margin around the text, as a fraction of the text's extent. */
const TEXT_MARGIN_RATIO = 0.08;
/** Relative to the size at which the whole image fits. It keeps a single recognized word from filling the frame. */
const MAX_ZOOM = 3;

/** Returns the center and the padded length of `edges`, which are fractions of the image along one axis. */
function measureExtent(edges: number[]): { center: number; length: number } {
  const [start, end] = edges.length > 0 ? [Math.min(...edges), Math.max(...edges)] : [0, 1];
  return { center: (start + end) / 2, length: Math.min(1, (end - start) * (1 + 2 * TEXT_MARGIN_RATIO)) };
}

/** Returns the image's offset that centers `center`, as far as that leaves no gap at an edge of the frame. */
function getOffset(center: number, imageLength: number, frameLength: number): number {
  if (imageLength <= frameLength) {
    return (frameLength - imageLength) / 2;
  }
  return Math.min(0, Math.max(frameLength - imageLength, frameLength / 2 - center * imageLength));
}

/** Returns the size and offset at which the recognized text of an image fills `frame`. Without text, the image fits. */
export function fitText(frame: Size, aspectRatio: number, wordBoxes: WordBox[]): Size & { x: number; y: number } {
  const horizontal = measureExtent(wordBoxes.flatMap(({ left, width }) => [left, left + width]));
  const vertical = measureExtent(wordBoxes.flatMap(({ top, height }) => [top, top + height]));
  const width = Math.min(
    frame.width / horizontal.length,
    (frame.height * aspectRatio) / vertical.length,
    MAX_ZOOM * Math.min(frame.width, frame.height * aspectRatio),
  );
  const height = width / aspectRatio;
  return {
    width,
    height,
    x: getOffset(horizontal.center, width, frame.width),
    y: getOffset(vertical.center, height, frame.height),
  };
}
