import type { Item } from '@save-search/contract';
import type { ReactElement } from 'react';
import { DocumentPreview } from './document/DocumentPreview';
import { OpenFileButton } from './document/OpenFileButton';
import { LinkButtons } from './link/LinkButtons';
import { LinkPreview } from './link/LinkPreview';
import { LocationPreview } from './location/LocationPreview';
import { OpenMapButton } from './location/OpenMapButton';
import { PhotoPreview } from './photo/PhotoPreview';
import { VoicePlayer } from './voice/VoicePlayer';

/** The picture or player above the title. */
export function ItemPreview({ item, matchedWords }: { item: Item; matchedWords?: string[] }): ReactElement | null {
  switch (item.type) {
    case 'link':
      return <LinkPreview item={item} />;
    case 'photo':
      return <PhotoPreview item={item} matchedWords={matchedWords} />;
    case 'voice':
      return <VoicePlayer item={item} />;
    case 'document':
      return <DocumentPreview item={item} />;
    case 'location':
      return <LocationPreview item={item} />;
    case 'text':
      return null;
  }
}

/** The buttons that open the item's content. */
export function ItemButtons({ item }: { item: Item }): ReactElement | null {
  switch (item.type) {
    case 'link':
      return <LinkButtons item={item} />;
    case 'document':
      return <OpenFileButton item={item} />;
    case 'location':
      return <OpenMapButton item={item} />;
    default:
      return null;
  }
}
