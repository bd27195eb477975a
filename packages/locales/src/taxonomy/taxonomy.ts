export const TOPIC_IDS = [
  'recipe',
  'food',
  'restaurant',
  'travel',
  'outdoors',
  'toDo',
  'shopping',
  'gifts',
  'events',
  'health',
  'fitness',
  'sports',
  'finance',
  'business',
  'marketing',
  'career',
  'work',
  'productivity',
  'technology',
  'programming',
  'artificialIntelligence',
  'design',
  'science',
  'environment',
  'education',
  'languages',
  'history',
  'philosophy',
  'religion',
  'politics',
  'crime',
  'legal',
  'home',
  'realEstate',
  'garden',
  'crafts',
  'cars',
  'pets',
  'parenting',
  'relationships',
  'wedding',
  'fashion',
  'art',
  'photography',
  'entertainment',
  'music',
  'books',
  'gaming',
] as const;

/** What an item is about. */
export type TopicId = (typeof TOPIC_IDS)[number];

/** What an item is, whatever its topic. */
export type FormId =
  'receipt' | 'article' | 'video' | 'screenshot' | 'photo' | 'voiceNote' | 'document' | 'place' | 'idea';

/** The automatic tags of one language. */
export interface Taxonomy {
  /** `keyphrases` is comma-separated. `name` is a keyphrase too, unless it is in `ambiguousNames`. */
  topics: Record<TopicId, { name: string; keyphrases: string }>;
  formNames: Record<FormId, string>;
  /** Comma-separated tag names whose occurrence in a text does not indicate the tag: "how batteries work". */
  ambiguousNames: string;
  /** Replacements that each derive one form, usually the plural, from a lowercase phrase without accents. */
  inflections: [pattern: RegExp, replacement: string][];
}
