import type { DemoPage } from '../demoTypes.ts';

/** The last segment of a URL names the page's file in `articles/`. */
export const PAGES = {
  shakshuka: { url: 'https://kitchen.example/weeknight-shakshuka', title: 'Weeknight shakshuka', illustration: 'dish' },
  beaches: {
    url: 'https://slowtravel.example/quiet-beaches',
    title: 'Five quiet beaches by train',
    illustration: 'coast',
  },
  sourdough: {
    url: 'https://kitchen.example/first-sourdough',
    title: 'Sourdough for people with jobs',
    illustration: 'bread',
  },
  houseplants: {
    url: 'https://windowsill.example/watering-houseplants',
    title: 'You are watering your plants too much',
    illustration: 'plant',
  },
  sleep: {
    url: 'https://fieldnotes.example/sleeping-outside',
    title: 'What a week in a tent taught me about sleep',
    illustration: 'night',
  },
  tram: {
    url: 'https://citywalks.example/lisbon-by-tram',
    title: 'Lisbon by tram, before the crowds',
    illustration: 'tram',
  },
  budget: { url: 'https://plainmoney.example/one-page-budget', title: 'A budget that fits on one page' },
  pottery: {
    url: 'https://handmade.example/first-pottery-class',
    title: 'What to expect at your first pottery class',
    illustration: 'pottery',
  },
} satisfies Record<string, DemoPage>;
