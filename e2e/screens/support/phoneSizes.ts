export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 640 };

/** `suffix` ends the names of the screenshots of that size. */
export const PHONE_SIZES = [
  { suffix: '', viewport: REGULAR_VIEWPORT },
  { suffix: '-320', viewport: SMALL_VIEWPORT },
];
