import { fitText } from './fitText';

const FRAME = { width: 116, height: 232 };

it('centers the whole image if it has no text', () => {
  expect(fitText(FRAME, 1, [])).toEqual({ width: 116, height: 116, x: 0, y: 58 });
});

it('magnifies the image until its text fills the width, with a margin', () => {
  const wordBox = { text: 'TOTAL', left: 0.25, top: 0.25, width: 0.5, height: 0.5 };

  expect(fitText(FRAME, 1, [wordBox])).toMatchObject({ width: expect.closeTo(200), x: expect.closeTo(-42) });
});
