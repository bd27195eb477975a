import type { ImportSource } from '@save-search/contract';
import type { ToneName } from '@save-search/design';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Globe from 'lucide-react-native/icons/globe';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export interface TonedIcon {
  icon: LucideIcon;
  tone: ToneName;
}

export const SOURCE_ICONS: Record<ImportSource, TonedIcon> = {
  pocket: { icon: Inbox, tone: 'document' },
  instapaper: { icon: BookOpen, tone: 'text' },
  raindrop: { icon: Droplet, tone: 'link' },
  bookmarks: { icon: Globe, tone: 'location' },
  whatsapp: { icon: MessageCircle, tone: 'accent' },
};

export const DONE_ICON: TonedIcon = { icon: Check, tone: 'accent' };
export const FAILED_ICON: TonedIcon = { icon: TriangleAlert, tone: 'danger' };
