import { getFileName } from './itemFiles';

it.each([
  ['audio/ogg', 'Idea.ogg'],
  ['audio/mpeg', 'Idea.mp3'],
  ['audio/x-m4a', 'Idea.m4a'],
  [null, 'Idea.bin'],
])('derives from the title and the type %s the file name %s', (mimeType, expectedName) => {
  expect(getFileName({ type: 'voice', title: 'Idea', fileName: null, mimeType })).toBe(expectedName);
});
