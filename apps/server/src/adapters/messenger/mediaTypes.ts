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
  {
    type: 'document',
    maxBytes: 100 * MEGABYTE,
    mimeTypes: [
      'text/plain',
      'application/pdf',
      'application/msword',
      'application/vnd.ms-excel',
      'application/vnd.ms-powerpoint',
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    ],
  },
];

/** Returns the message type that carries such a file, or undefined if the Cloud API does not accept the file. */
export function findMediaType(mimeType: string, sizeBytes: number): MediaFormat['type'] | undefined {
  return MEDIA_FORMATS.find((format) => format.mimeTypes.includes(mimeType) && sizeBytes <= format.maxBytes)?.type;
}
