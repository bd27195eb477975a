import { type PassInput, type RecognizeLines, runPass, SAMPLE_PASS } from './passes.ts';
import type { TextLayout } from './textLayout.worker.ts';

/** A lead of this many confident characters settles the orientation, usually after one sample. */
const DECISIVE_CHARACTER_LEAD = 8;
const MIN_CHARACTER_COUNT = 4;

/**
 * Reads sample lines both ways up and returns the clockwise rotation that makes them legible.
 * Returns null if neither does: what looked like text is then a texture.
 */
export async function findUprightRotation(
  layout: TextLayout,
  images: PassInput['images'],
  recognizeLines: RecognizeLines,
): Promise<number | null> {
  const unflipped = { rotationDegrees: layout.rotationDegrees, characterCount: 0 };
  const flipped = { rotationDegrees: layout.rotationDegrees + 180, characterCount: 0 };

  for (const area of layout.samples) {
    await Promise.all(
      [unflipped, flipped].map(async (candidate) => {
        const result = await runPass(
          SAMPLE_PASS,
          { images, area, rotationDegrees: candidate.rotationDegrees },
          recognizeLines,
        );
        candidate.characterCount += result.confidentCharacterCount;
      }),
    );
    if (Math.abs(unflipped.characterCount - flipped.characterCount) >= DECISIVE_CHARACTER_LEAD) {
      break;
    }
  }

  const best = flipped.characterCount > unflipped.characterCount ? flipped : unflipped;
  return best.characterCount >= MIN_CHARACTER_COUNT ? best.rotationDegrees : null;
}
