import { TOPIC_IDS, type Taxonomy, type TopicId } from '@save-search/locales/taxonomy';
import { getPhraseWeight, listPhraseForms, type PhraseWeights } from './phrases.ts';
import { isAmbiguousName } from './tagNames.ts';

/** The forms of each keyphrase of each topic. */
type KeyphraseForms = Map<TopicId, string[][]>;

const keyphraseFormsCache = new Map<Taxonomy, KeyphraseForms>();

export function listKeyphrases(topicId: TopicId, taxonomy: Taxonomy): string[] {
  const topic = taxonomy.topics[topicId];
  const keyphrases = topic.keyphrases.split(', ');
  return isAmbiguousName(topic.name, taxonomy) ? keyphrases : [topic.name, ...keyphrases];
}

function buildKeyphraseForms(taxonomy: Taxonomy): KeyphraseForms {
  return new Map(
    TOPIC_IDS.map((topicId) => [
      topicId,
      listKeyphrases(topicId, taxonomy).map((keyphrase) => listPhraseForms(keyphrase, taxonomy)),
    ]),
  );
}

/** Returns the number of distinct keyphrases of `topicId` in an item, each counted at its weight. */
export function countKeyphraseMatches(topicId: TopicId, taxonomy: Taxonomy, weights: PhraseWeights): number {
  const keyphraseForms = keyphraseFormsCache.get(taxonomy) ?? buildKeyphraseForms(taxonomy);
  keyphraseFormsCache.set(taxonomy, keyphraseForms);
  return (keyphraseForms.get(topicId) ?? []).reduce((sum, forms) => sum + getPhraseWeight(forms, weights), 0);
}
