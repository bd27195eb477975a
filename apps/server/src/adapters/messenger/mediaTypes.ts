const MEGABYTE = 1_000_000;

interface MediaFormat {
  type: 'image' | 'audio' | 'video' | 'document';
  maxBytes: number;
  mimeTypes: string[];
}

const MEDIA_FORMATS: MediaFormat[] = [
  { type: 'image', maxBytes: 5 * MEGABYTE, mimeTypes: ['image/jpeg', 'image/png'] },
  {
    type: 'audio',
    maxBytes: 16 * MEGABYTE,
    mimeTypes: ['audio/aac', 'audio/amr', 'audio/mpeg', 'audio/mp4', 'audio/ogg'],
  },
  { type: 'video', maxBytes: 16 * MEGABYTE, mimeTypes: ['video/mp4', 'video/3gpp'] },
];

/** Returns the message type that carries such a file. */
export function getMediaType(mimeType: string, sizeBytes: number): MediaFormat['type'] {
  const format = MEDIA_FORMATS.find(({ mimeTypes, maxBytes }) => mimeTypes.includes(mimeType) && sizeBytes <= maxBytes);
  return format?.type ?? 'document';
}
