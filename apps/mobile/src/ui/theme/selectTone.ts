import type { ToneName } from '@save-search/design';

const DECORATIVE_TONES: readonly ToneName[] = ['accent', 'link', 'photo', 'voice', 'document', 'location', 'text'];

/** Hashes `name` to a tone, so a tag or a person has the same hue on every screen. */
export function selectTone(name: string): ToneName {
  const hash = [...name.toLowerCase()].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0, 0);
  return DECORATIVE_TONES[hash % DECORATIVE_TONES.length] ?? 'accent';
}
