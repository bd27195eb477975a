import { isVideo } from '@save-search/contract';
import type { FormId } from '@save-search/locales/taxonomy';
import type { TaggingRequest } from '../aiService.ts';

/** Width divided by height. Phone screens are narrower than the narrowest camera format, 9:16. */
const MAX_SCREENSHOT_ASPECT_RATIO = 0.52;
/** "https://www.youtube.com/watch?v=1", "https://instagram.com/reel/1" */
const VIDEO_URL_PATTERN =
  /^https?:\/\/(\w+\.)?(youtube\.com|youtu\.be|vimeo\.com|tiktok\.com|instagram\.com\/reels?)\//i;
/** "https://maps.app.goo.gl/1", "https://www.google.co.uk/maps/place/1" */
const MAP_URL_PATTERN = /^https?:\/\/(www\.)?(maps\.|google\.[a-z.]+\/maps|goo\.gl\/maps|openstreetmap\.org)/i;

function selectLinkForm(url: string): FormId {
  if (VIDEO_URL_PATTERN.test(url)) {
    return 'video';
  }
  return MAP_URL_PATTERN.test(url) ? 'place' : 'article';
}

/** Cameras do not write PNG. WhatsApp converts screenshots to JPEG, which leaves only their shape. */
function isScreenshot({ mimeType, aspectRatio, text }: TaggingRequest): boolean {
  const hasScreenShape = aspectRatio !== null && aspectRatio <= MAX_SCREENSHOT_ASPECT_RATIO;
  return hasScreenShape || (mimeType === 'image/png' && text !== '');
}

export function selectForm(request: TaggingRequest): FormId {
  switch (request.type) {
    case 'link':
      return selectLinkForm(request.url ?? '');
    case 'photo':
      return isScreenshot(request) ? 'screenshot' : 'photo';
    case 'voice':
      return 'voiceNote';
    case 'document':
      return isVideo(request) ? 'video' : 'document';
    case 'location':
      return 'place';
    case 'text':
      return 'idea';
  }
}
