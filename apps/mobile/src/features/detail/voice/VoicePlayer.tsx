import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useMediaUrls } from '../../../data/hooks/useItemMedia';
import { WaveformPlayer } from './WaveformPlayer';

export function VoicePlayer({ item }: { item: ItemSummary }): ReactElement {
  const mediaUrls = useMediaUrls(item);

  async function loadUri(): Promise<string> {
    const { data } = await mediaUrls.refetch({ throwOnError: true });
    const uri = data?.playbackUrl ?? data?.mediaUrl;
    if (!uri) {
      throw new Error(`Item ${item.id} has no media file`);
    }
    return uri;
  }

  return <WaveformPlayer recording={item} loadUri={loadUri} />;
}
