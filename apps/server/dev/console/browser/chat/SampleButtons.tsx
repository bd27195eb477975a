import type { ToneName } from '@save-search/design';
import { FileText, Link, MapPin, Mic, ReceiptText, Search, StickyNote, type LucideIcon } from 'lucide-preact';
import type { VNode } from 'preact';
import type { SampleName } from '../../consoleContract.ts';
import { getToneStyle } from '../tones.ts';

const SAMPLES: { name: SampleName; label: string; icon: LucideIcon; tone: ToneName }[] = [
  { name: 'link', label: 'Link', icon: Link, tone: 'link' },
  { name: 'receipt', label: 'Receipt', icon: ReceiptText, tone: 'photo' },
  { name: 'voice', label: 'Voice', icon: Mic, tone: 'voice' },
  { name: 'document', label: 'PDF', icon: FileText, tone: 'document' },
  { name: 'place', label: 'Place', icon: MapPin, tone: 'location' },
  { name: 'note', label: 'Note', icon: StickyNote, tone: 'text' },
  { name: 'search', label: 'Search', icon: Search, tone: 'accent' },
];

export function SampleButtons({ onSelect }: { onSelect(name: SampleName): void }): VNode {
  return (
    <div class="samples" role="group" aria-label="Samples">
      {SAMPLES.map(({ name, label, icon: Icon, tone }) => (
        <button key={name} type="button" style={getToneStyle(tone)} onClick={() => onSelect(name)}>
          <Icon size={18} />
          {label}
        </button>
      ))}
    </div>
  );
}
