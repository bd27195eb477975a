import type { ArticleArchive } from '../../../adapters/extraction/contentExtractor.ts';
import type { StepResult } from '../step.ts';

/** What a link's page or site gives: the item's columns, and what is downloaded once those are searchable. */
export interface LinkContent extends StepResult {
  imageUrl?: string | null;
  archive?: ArticleArchive | null;
}
