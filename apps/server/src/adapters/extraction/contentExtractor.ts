import type { ProcessingErrorCode } from '@save-search/contract';

export type UnreadableFileCode = Extract<
  ProcessingErrorCode,
  'file_encrypted' | 'file_corrupt' | 'unsupported_encoding' | 'image_too_large'
>;

/** A fault of the file itself, which a retry cannot resolve. */
export class UnreadableFileError extends Error {
  readonly code: UnreadableFileCode;

  constructor(code: UnreadableFileCode, options?: ErrorOptions) {
    super(`Extraction failed with code ${code}`, options);
    this.code = code;
  }
}

export interface HtmlSource {
  html: Uint8Array;
  /** The `Content-Type` header, which can name the encoding. */
  contentType: string;
  url: string;
  includesArchive: boolean;
}

export interface ArticleArchive {
  /** Refers to each image by a name such as `image-1.jpg`. */
  markdown: string;
  images: { name: string; url: string }[];
}

export interface HtmlContent {
  /** The text of `<title>`, which often includes the site's name. */
  documentTitle: string;
  title: string | null;
  description: string | null;
  siteName: string | null;
  imageUrl: string | null;
  /** Paragraphs separated by empty lines, or null for a page without an article. */
  articleText: string | null;
  archive: ArticleArchive | null;
  hasPasswordField: boolean;
}

export interface PdfContent {
  title: string | null;
  /** The text layer of each page. */
  pageTexts: string[];
}

export interface ResizedImage {
  /** Upright and without metadata. */
  jpeg: Buffer;
  aspectRatio: number;
}

export interface MediaStreams {
  hasAudio: boolean;
  hasVideo: boolean;
  /** Null if the container does not state it. */
  durationSeconds: number | null;
}

/** Parses untrusted content outside the main thread. A method throws `UnreadableFileError` for a faulty file. */
export interface ContentExtractor {
  readHtml(source: HtmlSource): Promise<HtmlContent>;
  readPdf(path: string): Promise<PdfContent>;
  /** Returns a PNG whose longer side is `size` pixels. `pageNumber` starts at 1. */
  renderPdfPage(page: { path: string; pageNumber: number; size: number }): Promise<Buffer>;
  readDocx(path: string): Promise<string>;
  readPlainText(path: string): Promise<string>;
  resizeImage(image: Buffer, maxWidth: number): Promise<ResizedImage>;
  probeMedia(path: string): Promise<MediaStreams>;
  measureAudio(path: string): Promise<{ durationSeconds: number; waveform: number[] }>;
  /** Yields consecutive segments of the audio as 16 kHz mono WAV. */
  decodeAudio(path: string): AsyncIterable<Buffer>;
  encodeAac(inputPath: string, outputPath: string): Promise<void>;
  /** Returns a PNG of a frame near the start of a video. */
  captureFrame(path: string): Promise<Buffer>;
  /** Returns the first video and audio streams in a new container, without encoding them again. */
  removeVideoMetadata(path: string, mimeType: string): Promise<Buffer>;
  close(): Promise<void>;
}
