import type { ItemSummary } from '@save-search/contract';
import type { ReactElement } from 'react';
import { useMediaUrls } from '../../../data/hooks/useItemMedia';
import { WaveformPlayer } from './WaveformPlayer';

export function VoicePlayer({ item }: { item: ItemSummary }): ReactElement {
  const mediaUrls = useMediaUrls(item);

  return (
    <WaveformPlayer
      recording={item}
      uri={mediaUrls.data?.playbackUrl ?? mediaUrls.data?.mediaUrl ?? null}
      isUriPending={mediaUrls.isFetching}
      onRenewUri={() => void mediaUrls.refetch()}
    />
  );
}
