import { ellipsizeText, shortenText } from './shortenText.ts';

it('ends a shortened text with a whole word', () => {
  expect(shortenText('Call the landlord on Monday', 16)).toBe('Call the…');
});

it('does not split an emoji', () => {
  expect(shortenText('😀😀😀😀', 6)).toBe('😀😀…');
});

it('keeps the line breaks of an ellipsized text', () => {
  expect(ellipsizeText('Milk\nEggs and butter', 16)).toBe('Milk\nEggs and…');
});
