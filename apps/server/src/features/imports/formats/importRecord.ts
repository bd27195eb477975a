import type { SkipReason } from '@save-search/contract';
import type { ImportFile } from './importFile.ts';

interface RecordBase {
  /** Undefined if the file has no usable date. */
  createdAt?: Date;
  note: string;
  tagNames: string[];
}

/** A bookmark directory. A built-in one, such as the toolbar, was not named by the user. */
export interface Directory {
  name: string;
  isBuiltIn: boolean;
}

export interface LinkRecord extends RecordBase {
  kind: 'link';
  /** Not validated. */
  url: string;
  title: string;
  highlights: string[];
  /** The outermost directory is first. */
  directories: Directory[];
}

/** `messageKey` is the same for a chat message in every export of its chat. */
interface TextRecord extends RecordBase {
  kind: 'text';
  messageKey: string;
}

interface LocationRecord extends RecordBase {
  kind: 'location';
  messageKey: string;
  lat: number;
  lng: number;
}

export interface FileRecord extends RecordBase {
  kind: 'file';
  fileName: string;
  file: ImportFile;
}

interface InvalidRecord {
  kind: 'invalid';
  reason: SkipReason;
  title: string;
  createdAt?: Date;
}

export type ContentRecord = LinkRecord | TextRecord | LocationRecord | FileRecord;
export type ImportRecord = ContentRecord | InvalidRecord;
