import { LOCALES, MAX_AI_TAGS_PER_ITEM } from '@save-search/contract';
import { TAXONOMIES, type FormId, type TopicId } from '@save-search/locales/taxonomy';
import type { AiService, TaggingRequest } from '../aiService.ts';
import { createEncoder, type Encoder } from '../embeddings/encoder.ts';
import { weighPhrases, type PhraseWeights } from './phrases.ts';
import { selectForm } from './selectForm.ts';
import { selectTopicsByEmbedding, selectTopicsByKeyphrases } from './selectTopics.ts';
import { selectUserTags } from './selectUserTags.ts';
import { resolveReceiptTagName, resolveTagName } from './tagNames.ts';

async function selectTopics(encoder: Encoder, request: TaggingRequest, weights: PhraseWeights): Promise<TopicId[]> {
  const language = await encoder.detectLanguage(`${request.title} ${request.text}`);
  // Detection is often wrong for a few words, so the user's language is always a candidate.
  const locales = LOCALES.filter((locale) => locale === language || locale === request.locale);
  const taxonomies = locales.map((locale) => TAXONOMIES[locale]);
  const keyphraseTopicIds = selectTopicsByKeyphrases(taxonomies, weights);

  // A few words of another language can pass for English and have a meaningless embedding.
  const mayBeOtherLanguage = language !== 'en' && request.locale !== 'en';
  if (!request.embedding || (mayBeOtherLanguage && keyphraseTopicIds.length > 0)) {
    return keyphraseTopicIds;
  }
  return selectTopicsByEmbedding(request.embedding, weights, request.text.length);
}

function resolveFormName(request: TaggingRequest, formId: FormId): string {
  return resolveTagName(request, ({ formNames }) => formNames[formId]);
}

async function suggestTags(encoder: Encoder, request: TaggingRequest): Promise<string[]> {
  const weights = weighPhrases(request.title, request.text);
  const topicIds = await selectTopics(encoder, request, weights);

  const names = new Set([
    ...(request.isReceipt ? [resolveReceiptTagName(request)] : []),
    ...selectUserTags(request, weights),
    ...topicIds.map((topicId) => resolveTagName(request, ({ topics }) => topics[topicId].name)),
  ]);
  if (names.size === 0) {
    return [resolveFormName(request, selectForm(request))];
  }
  return [...names].slice(0, MAX_AI_TAGS_PER_ITEM);
}

export function createTagger(): Pick<AiService, 'embedText' | 'suggestTags' | 'close'> {
  const encoder = createEncoder();
  return {
    embedText: encoder.embedText,
    suggestTags: (request) => suggestTags(encoder, request),
    close: encoder.close,
  };
}
