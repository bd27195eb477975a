import type { DemoItem } from '../demoTypes.ts';
import { CONVERSATION } from './conversation.ts';
import { DOCUMENTS } from './documents.ts';
import { PAGES } from './pages.ts';
import { RECEIPTS } from './receipts.ts';
import { RECORDINGS } from './recordings.ts';

/** Newest first, which is also the order of processing. */
export const LIBRARY_ITEMS: Record<string, DemoItem> = {
  shakshuka: {
    content: { page: PAGES.shakshuka },
    savedAt: { daysAgo: 0, time: '22:40' },
    tagNames: ['recipe', 'dinner'],
  },
  landlord: {
    content: { recording: RECORDINGS.landlord },
    title: 'Call the landlord on Monday',
    savedAt: { daysAgo: 0, time: '20:15' },
    tagNames: ['home', 'to-do'],
  },
  giftIdea: {
    content: { text: 'Gift idea: a pottery class for two, in spring' },
    savedAt: { daysAgo: 0, time: '18:30' },
    tagNames: ['gifts'],
  },
  cafeReceipt: {
    content: { receipt: RECEIPTS.cafe },
    savedAt: { daysAgo: 1, time: '19:02' },
    tagNames: ['receipt', 'food', 'lisbon'],
  },
  beaches: {
    content: { page: PAGES.beaches },
    source: 'extension',
    savedAt: { daysAgo: 1, time: '13:24' },
    tagNames: ['travel', 'lisbon'],
  },
  lease: {
    content: { document: DOCUMENTS.lease },
    title: 'Rental agreement',
    savedAt: { daysAgo: 1, time: '09:48' },
    tagNames: ['home', 'legal'],
  },
  armchair: {
    content: { illustration: 'armchair' },
    title: 'Reading corner for the small room',
    note: 'This green, with a mustard armchair',
    source: 'app',
    savedAt: { daysAgo: 2, time: '17:36' },
    tagNames: ['home'],
  },
  viewpoint: {
    content: {
      place: {
        lat: 38.7191,
        lng: -9.1328,
        placeName: 'Miradouro da Senhora do Monte',
        placeAddress: 'Largo Monte, Lisboa',
      },
    },
    note: 'Go half an hour before sunset',
    savedAt: { daysAgo: 2, time: '12:10' },
    tagNames: ['lisbon', 'travel'],
  },
  chatScreenshot: {
    content: { conversation: CONVERSATION },
    title: 'Cabin door code and wifi',
    savedAt: { daysAgo: 3, time: '21:17' },
    tagNames: ['travel'],
  },
  houseplants: {
    content: { page: PAGES.houseplants },
    source: 'bookmarklet',
    savedAt: { daysAgo: 4, time: '15:05' },
    tagNames: ['home', 'plants'],
  },
  floristReceipt: {
    content: { receipt: RECEIPTS.florist },
    savedAt: { daysAgo: 4, time: '11:26' },
    tagNames: ['receipt', 'plants'],
  },
  tram: {
    content: { page: PAGES.tram },
    note: 'For when Marta visits',
    savedAt: { daysAgo: 6, time: '08:52' },
    tagNames: ['lisbon', 'travel'],
  },
  birthday: {
    content: { recording: RECORDINGS.birthday },
    title: 'Idea for Dad’s birthday',
    savedAt: { daysAgo: 9, time: '18:44' },
    tagNames: ['gifts', 'family'],
  },
  ticket: {
    content: { document: DOCUMENTS.ticket },
    title: 'Train tickets to Porto',
    savedAt: { daysAgo: 12, time: '10:31' },
    tagNames: ['travel'],
  },
  bookshopReceipt: {
    content: { receipt: RECEIPTS.bookshop },
    source: 'app',
    savedAt: { daysAgo: 19, time: '16:48' },
    tagNames: ['receipt', 'books'],
  },
  sourdough: {
    content: { page: PAGES.sourdough },
    source: 'extension',
    savedAt: { daysAgo: 23, time: '20:09' },
    tagNames: ['recipe'],
  },
  pubReceipt: {
    content: { receipt: RECEIPTS.pub },
    note: 'Dinner with Tom',
    savedAt: { daysAgo: 30, time: '20:55' },
    tagNames: ['receipt', 'food'],
  },
  packingList: {
    content: {
      text: 'Packing list for London\nPassport, plug adapter, the good umbrella, tinned sardines for Tom, and the book I borrowed two years ago',
    },
    source: 'app',
    savedAt: { daysAgo: 34, time: '22:03' },
    tagNames: ['travel', 'to-do'],
  },
  sleep: {
    content: { page: PAGES.sleep },
    source: 'bookmarklet',
    savedAt: { daysAgo: 47, time: '23:12' },
    tagNames: ['health'],
  },
  outfitterReceipt: {
    content: { receipt: RECEIPTS.outfitter },
    savedAt: { daysAgo: 58, time: '14:20' },
    tagNames: ['receipt'],
  },
  risotto: {
    content: { recording: RECORDINGS.risotto },
    title: 'Mum’s trick for risotto',
    savedAt: { daysAgo: 66, time: '19:38' },
    tagNames: ['recipe', 'family'],
  },
  trainingPlan: {
    content: { document: DOCUMENTS.trainingPlan },
    source: 'app',
    savedAt: { daysAgo: 80, time: '07:25' },
    tagNames: ['health'],
  },
  bicycleReceipt: {
    content: { receipt: RECEIPTS.bicycleShop },
    savedAt: { daysAgo: 95, time: '17:14' },
    tagNames: ['receipt'],
  },
  garden: {
    content: {
      place: { lat: 38.7147, lng: -9.1594, placeName: 'Jardim da Estrela', placeAddress: 'Praça da Estrela, Lisboa' },
    },
    note: 'Picnic spot, by the bandstand',
    savedAt: { daysAgo: 110, time: '13:02' },
    tagNames: ['lisbon'],
  },
  restaurantReceipt: {
    content: { receipt: RECEIPTS.restaurant },
    savedAt: { daysAgo: 135, time: '21:30' },
    tagNames: ['receipt', 'food'],
  },
  advice: {
    content: { text: 'Grandma, on the phone: buy the good bread, and walk the long way home' },
    savedAt: { daysAgo: 150, time: '18:20' },
    tagNames: ['family'],
  },
  marketReceipt: {
    content: { receipt: RECEIPTS.market },
    source: 'app',
    savedAt: { dayOfLastJune: 21, time: '11:08' },
    tagNames: ['receipt', 'food'],
  },
  kiosk: {
    content: { illustration: 'kiosk' },
    title: 'Morning coffee spot',
    note: 'Kiosk above the cliffs, good coffee, opens at 8',
    savedAt: { dayOfLastJune: 16, time: '08:21' },
    tagNames: ['travel'],
  },
  brunch: {
    content: { illustration: 'espresso' },
    title: 'Brunch and espresso',
    savedAt: { dayOfLastJune: 9, time: '11:45' },
    tagNames: ['food', 'lisbon'],
  },
  budget: {
    content: { page: PAGES.budget },
    source: 'import',
    savedAt: { daysAgo: 420, time: '09:00' },
    tagNames: ['money'],
  },
};
