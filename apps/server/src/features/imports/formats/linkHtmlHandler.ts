import { MAX_TAGS_PER_REQUEST } from '@save-search/contract';
import { appendNote } from '@save-search/text';
import type { Handler } from 'htmlparser2';
import { buildDirectory, type LinkSource } from './directories.ts';
import { parseEpochTime } from './epochTime.ts';
import { ImportFileError } from './importFileError.ts';
import type { Directory, LinkRecord } from './importRecord.ts';

type Attributes = Record<string, string | undefined>;

/** An element whose text is being collected. */
interface TextElement {
  name: string;
  attributes: Attributes;
  text: string;
}

const LIST_TAGS = ['dl', 'ol', 'ul'];
/** The parser's work for a tag grows with the number of open elements. */
const MAX_OPEN_ELEMENT_COUNT = 20_000;

function isBuiltInHeading(attributes: Attributes): boolean {
  return (
    'personal_toolbar_folder' in attributes ||
    'unfiled_bookmarks_folder' in attributes ||
    attributes.id === 'com.apple.ReadingList'
  );
}

function buildLink({ attributes, text }: TextElement, directories: Directory[]): LinkRecord {
  return {
    kind: 'link',
    url: attributes.href?.trim() ?? '',
    title: text.trim(),
    note: '',
    highlights: [],
    tagNames: attributes.tags?.split(',').filter(Boolean) ?? [],
    directories,
    createdAt: parseEpochTime(attributes.add_date ?? attributes.time_added),
  };
}

/**
 * Collects links from parser events. A heading names the list that follows it: `<h3>` and `<dl>` in the Netscape
 * format, `<h1>` and `<ul>` or `<ol>` in Pocket's and Instapaper's. `<dt>` and `<dd>` are never closed, so a link and
 * its notes end where the next entry or the list's end is.
 */
export class LinkHtmlHandler implements Partial<Handler> {
  private readonly source: LinkSource;
  private readonly headingTag: string;
  private readonly completedLinks: LinkRecord[] = [];
  /** For each open list, the directories of its links. */
  private readonly directoryStack: Directory[][] = [];
  private nextDirectory: Directory | undefined;
  private link: LinkRecord | undefined;
  private element: TextElement | undefined;
  private openElementCount = 0;

  constructor(source: LinkSource) {
    this.source = source;
    this.headingTag = source === 'pocket' || source === 'instapaper' ? 'h1' : 'h3';
  }

  /** Returns the links that were completed since the last call. */
  takeLinks(): LinkRecord[] {
    return this.completedLinks.splice(0);
  }

  onopentag(name: string, attributes: Attributes): void {
    this.openElementCount += 1;
    if (this.openElementCount > MAX_OPEN_ELEMENT_COUNT) {
      throw new ImportFileError('file_corrupt', `Elements nest deeper than ${MAX_OPEN_ELEMENT_COUNT} levels`);
    }

    if (name === 'br') {
      this.ontext('\n');
    } else if (this.isNoteMarkup(name)) {
      return;
    } else if (name === 'dd' || name === 'blockquote') {
      this.completeElement();
      this.element = { name, attributes, text: '' };
    } else if (name === 'a' || name === this.headingTag) {
      this.completeLink();
      this.element = { name, attributes, text: '' };
    } else if (name === 'dt') {
      this.completeLink();
    } else if (LIST_TAGS.includes(name)) {
      this.openList();
    }
  }

  ontext(text: string): void {
    if (this.element) {
      this.element.text += text;
    }
  }

  onclosetag(name: string): void {
    this.openElementCount -= 1;
    if (name === this.element?.name) {
      this.completeElement();
    } else if (LIST_TAGS.includes(name) && !this.isNoteMarkup(name)) {
      this.completeLink();
      this.directoryStack.pop();
    }
  }

  onend(): void {
    this.completeLink();
  }

  /** A note can hold its own anchors, headings and lists, which are only text. */
  private isNoteMarkup(name: string): boolean {
    const isInNote = this.element?.name === 'dd' || this.element?.name === 'blockquote';
    return isInNote && !['dl', 'dt', 'dd', 'blockquote'].includes(name);
  }

  private getDirectories(): Directory[] {
    return this.directoryStack.at(-1) ?? [];
  }

  private openList(): void {
    this.completeLink();
    const directories = this.getDirectories().concat(this.nextDirectory ?? []);
    this.directoryStack.push(directories.slice(-MAX_TAGS_PER_REQUEST));
    this.nextDirectory = undefined;
  }

  private completeElement(): void {
    const { element, link } = this;
    if (!element) {
      return;
    }
    this.element = undefined;
    if (element.name === 'a') {
      this.link = buildLink(element, this.getDirectories());
    } else if (element.name === this.headingTag) {
      const { name, isBuiltIn } = buildDirectory(this.source, element.text);
      this.nextDirectory = { name, isBuiltIn: isBuiltIn || isBuiltInHeading(element.attributes) };
    } else if (link && element.name === 'blockquote') {
      link.highlights.push(element.text.trim());
      // The note continues after the highlight.
      this.element = { name: 'dd', attributes: {}, text: '' };
    } else if (link) {
      link.note = appendNote(link.note, element.text);
    }
  }

  private completeLink(): void {
    this.completeElement();
    if (this.link) {
      this.completedLinks.push(this.link);
    }
    this.link = undefined;
    this.element = undefined;
  }
}
