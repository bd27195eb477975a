export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

export function getCenter({ left, top, width, height }: Rectangle): { x: number; y: number } {
  return { x: left + width / 2, y: top + height / 2 };
}

/** `rectangles` must not be empty. */
export function getBounds(rectangles: Rectangle[]): Rectangle {
  return rectangles.reduce((bounds, rectangle) => {
    const left = Math.min(bounds.left, rectangle.left);
    const top = Math.min(bounds.top, rectangle.top);
    const right = Math.max(bounds.left + bounds.width, rectangle.left + rectangle.width);
    const bottom = Math.max(bounds.top + bounds.height, rectangle.top + rectangle.height);
    return { left, top, width: right - left, height: bottom - top };
  });
}

/** Adds `padding` to each side, rounds to whole pixels and clips the result to `imageSize`. */
export function padRectangle(rectangle: Rectangle, padding: Size, imageSize: Size): Rectangle {
  const left = clampCoordinate(rectangle.left - padding.width, imageSize.width);
  const top = clampCoordinate(rectangle.top - padding.height, imageSize.height);
  const right = clampCoordinate(rectangle.left + rectangle.width + padding.width, imageSize.width);
  const bottom = clampCoordinate(rectangle.top + rectangle.height + padding.height, imageSize.height);
  return { left, top, width: right - left, height: bottom - top };
}

export function transposeRectangle({ left, top, width, height }: Rectangle): Rectangle {
  return { left: top, top: left, width: height, height: width };
}

/** The height that two rectangles share, as a fraction of the shorter one. It is negative if they share none. */
export function getVerticalOverlap(first: Rectangle, second: Rectangle): number {
  const bottom = Math.min(first.top + first.height, second.top + second.height);
  return (bottom - Math.max(first.top, second.top)) / Math.min(first.height, second.height);
}

function clampCoordinate(coordinate: number, maximum: number): number {
  return Math.min(maximum, Math.max(0, Math.round(coordinate)));
}
