import type { ItemSource, ItemType } from '@save-search/contract';
import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Import from 'lucide-react-native/icons/import';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';

export const ITEM_TYPE_ICONS: Record<ItemType, LucideIcon> = {
  link: Link,
  photo: Image,
  voice: Mic,
  document: FileText,
  location: MapPin,
  text: TextAlignStart,
};

export const ITEM_SOURCE_ICONS: Record<ItemSource, LucideIcon> = {
  messenger: MessageCircle,
  extension: Puzzle,
  bookmarklet: Bookmark,
  import: Import,
  app: Smartphone,
};
