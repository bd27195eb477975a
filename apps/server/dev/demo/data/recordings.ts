import type { DemoRecording } from '../demoTypes.ts';

/** The files in `recordings/` are these transcripts, spoken by espeak-ng and encoded as Ogg Opus. */
export const RECORDINGS = {
  landlord: {
    fileName: 'landlord.ogg',
    transcript:
      'Call the landlord on Monday about the boiler. It makes that noise again in the morning. Also ask whether we can paint the small room before March.',
  },
  birthday: {
    fileName: 'birthday.ogg',
    transcript:
      'Idea for Dad’s birthday. Collect one photo and one story from everybody in the family, and have them printed as a book. Ask Marta for the old albums.',
  },
  risotto: {
    fileName: 'risotto.ogg',
    transcript:
      'Mum’s trick for risotto. Toast the rice until it smells of nuts, keep the stock boiling, and stir in cold butter and lemon zest at the very end.',
  },
  parking: {
    fileName: 'parking.ogg',
    transcript: 'The car is on level three at the airport, row F, next to the yellow lift.',
  },
} satisfies Record<string, DemoRecording>;
