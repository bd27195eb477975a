import { fileTypeFromBuffer } from 'file-type';

export interface ReceivedFile {
  content: Buffer;
  fileName?: string | null;
  /** The sender's claim, used for formats without a signature, such as plain text. */
  mimeType?: string | null;
}

/** Senders often declare these as `application/octet-stream`. */
const TEXT_FILE_NAME = /\.(txt|md|csv|tsv|json|log|srt)$/i;
/** Camera formats, which can hold a GPS position and whose signatures no text starts with: "image/heic". */
const CAMERA_MIME_TYPE = /^(image\/(jpeg|png|webp|avif|hei[cf]|tiff|x-(?!icon))|video\/(mp4|quicktime))/;
/** Matches "; codecs=opus" in "audio/ogg; codecs=opus". */
const MIME_TYPE_PARAMETERS = /;.*/;

export function isTextFile({ mimeType, fileName }: Omit<ReceivedFile, 'content'>): boolean {
  return mimeType?.startsWith('text/') || TEXT_FILE_NAME.test(fileName ?? '');
}

/** Returns the type that the file's signature gives, or else the declared one, without parameters. */
export async function detectMimeType(file: ReceivedFile): Promise<string> {
  const signatureType = (await fileTypeFromBuffer(file.content))?.mime;
  // Text can start with another format's signature: a UTF-16 byte order mark reads as MP3.
  const isSignatureTrusted = signatureType && (!isTextFile(file) || CAMERA_MIME_TYPE.test(signatureType));
  const mimeType = isSignatureTrusted ? signatureType : file.mimeType || 'application/octet-stream';
  // WhatsApp accepts an M4A recording only under its registered type.
  return mimeType.replace(MIME_TYPE_PARAMETERS, '').toLowerCase().replace('audio/x-m4a', 'audio/mp4');
}
