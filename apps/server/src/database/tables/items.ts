import type { ItemSource, ItemStatus, ItemTag, ItemType, ProcessingErrorCode, WordBox } from '@save-search/contract';
import type { Generated, Insertable, Selectable, Updateable } from 'kysely';

interface ItemTable {
  id: string;
  ownerId: string;
  type: ItemType;
  source: ItemSource;
  status: Generated<ItemStatus>;
  processingError: ProcessingErrorCode | null;
  /** The processing steps whose results are stored. A retry skips them. */
  completedSteps: Generated<string[]>;
  deduplicationKey: string | null;
  title: string;
  /** The title without the user's edits. Clearing the title restores it. */
  derivedTitle: Generated<string>;
  /** Whether processing may replace the title. It is false for a title that the user chose. */
  isTitleProvisional: Generated<boolean>;
  note: Generated<string>;
  /** The paragraphs of `note` that a reply, a duplicate save or an import appended. */
  noteAppends: Generated<{ text: string; appendedAt: string }[]>;
  url: string | null;
  /** Where a short link or redirector leads, and that URL's deduplication key. */
  destinationUrl: string | null;
  destinationKey: string | null;
  siteName: string | null;
  readingMinutes: number | null;
  fileName: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  pageCount: number | null;
  durationSeconds: number | null;
  waveform: number[] | null;
  aspectRatio: number | null;
  lat: number | null;
  lng: number | null;
  placeName: string | null;
  placeAddress: string | null;
  mediaKey: string | null;
  thumbnailKey: string | null;
  playbackKey: string | null;
  archiveKey: string | null;
  ocrText: string | null;
  ocrAlternateTexts: Generated<string[]>;
  wordBoxes: Generated<WordBox[]>;
  transcript: string | null;
  articleText: string | null;
  documentText: string | null;
  publicSlug: string | null;
  /** The three `EditedAt` columns hold the time of the user's latest edit of that field, appends aside. */
  titleEditedAt: Date | null;
  noteEditedAt: Date | null;
  deletionEditedAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
  deletedAt: Date | null;
}
export type ItemRow = Selectable<ItemTable>;
export type NewItemRow = Insertable<ItemTable>;
export type ItemRowChanges = Updateable<ItemTable>;

interface TagTable {
  id: Generated<string>;
  ownerId: string;
  name: string;
  /** `getTagKey(name)` */
  nameKey: string;
  /** The keys of the tag's earlier names, and of the tags that were merged into it. */
  formerNameKeys: Generated<string[]>;
  auto: boolean;
}

interface ItemTagTable {
  itemId: string;
  tagId: string;
  ownerId: string;
  source: ItemTag['source'];
  /** Whether a share of the tag shows the item. AI matches and imported matches start unapproved. */
  isApproved: boolean;
  addedAt: Date;
}

export interface ItemsTables {
  items: ItemTable;
  /** A file's bytes, or a link's captured HTML, between the save and the write to the media store. */
  pendingFiles: { itemId: string; ownerId: string; content: Buffer };
  appliedEdits: { itemId: string; editId: string; ownerId: string };
  itemEmbeddings: { itemId: string; ownerId: string; embedding: Buffer };
  tags: TagTable;
  itemTags: ItemTagTable;
  tagRemovals: { itemId: string; nameKey: string; ownerId: string; removedAt: Date };
}
