import { createHash } from 'node:crypto';
import { LOCALES, MAX_TAG_NAME_LENGTH } from '@save-search/contract';
import { TAXONOMIES, TOPIC_IDS } from '@save-search/locales/taxonomy';
import { countKeyphraseMatches, listKeyphrases } from './keyphrases.ts';
import { weighPhrases } from './phrases.ts';
import topicDescriptions from './topicDescriptions.json' with { type: 'json' };
import topicVectors from './topicVectors.generated.json' with { type: 'json' };

describe('taxonomy', () => {
  it('has vectors that were generated from the current descriptions', () => {
    expect(topicVectors.descriptionsHash).toBe(
      createHash('sha256').update(JSON.stringify(topicDescriptions)).digest('hex'),
    );
  });

  describe.each(LOCALES)('the tag names in %s', (locale) => {
    const { topics, formNames } = TAXONOMIES[locale];
    const names = [...Object.values(topics).map(({ name }) => name), ...Object.values(formNames)];

    it('are distinct', () => {
      expect([...new Set(names)]).toEqual(names);
    });

    it('are within the length limit', () => {
      expect(names.filter((name) => name.length > MAX_TAG_NAME_LENGTH)).toEqual([]);
    });
  });

  it.each(LOCALES)('has only keyphrases that can match in %s', (locale) => {
    const taxonomy = TAXONOMIES[locale];

    const unmatchedKeyphrases = TOPIC_IDS.flatMap((topicId) =>
      listKeyphrases(topicId, taxonomy).filter(
        (keyphrase) => countKeyphraseMatches(topicId, taxonomy, weighPhrases(keyphrase, '')) === 0,
      ),
    );

    expect(unmatchedKeyphrases).toEqual([]);
  });
});
