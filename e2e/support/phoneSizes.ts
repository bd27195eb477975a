/** `suffix` ends the names of the screenshots of that size. */
export const PHONE_SIZES = [
  { suffix: '', viewport: { width: 390, height: 844 } },
  { suffix: '-320', viewport: { width: 320, height: 640 } },
];
