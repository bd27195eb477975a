import { Pause, Play } from 'lucide-preact';
import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { IconButton } from '../controls.tsx';
import { formatDuration } from '../labels.ts';

/** A browser finds the duration of an Ogg file by seeking, which a blob supports and the console's file route does not. */
function useBlobUrl(url: string): string | undefined {
  const [blobUrl, setBlobUrl] = useState<string>();
  useEffect(() => {
    fetch(url)
      .then((response) => response.blob())
      .then((blob) => setBlobUrl(URL.createObjectURL(blob)), reportError);
  }, [url]);
  return blobUrl;
}

export function VoicePlayer({ url, onError }: { url: string; onError(): void }): VNode {
  const blobUrl = useBlobUrl(url);
  const audioRef = useRef<HTMLAudioElement>(null);
  const [{ paused, currentTime, duration }, setPlayback] = useState({ paused: true, currentTime: 0, duration: 0 });

  function updatePlayback({ currentTarget: audio }: { currentTarget: HTMLAudioElement }): void {
    setPlayback({ paused: audio.paused, currentTime: audio.currentTime, duration: audio.duration });
  }

  return (
    <div class="voice-player">
      <audio
        ref={audioRef}
        src={blobUrl}
        onDurationChange={updatePlayback}
        onTimeUpdate={updatePlayback}
        onPlay={updatePlayback}
        onPause={updatePlayback}
        onError={onError}
      />
      <IconButton
        icon={paused ? Play : Pause}
        label={paused ? 'Play' : 'Pause'}
        variant="primary"
        onClick={() => (paused ? audioRef.current?.play() : audioRef.current?.pause())}
      />
      <progress value={currentTime} max={duration || 1} />
      <span class="caption">{formatDuration(currentTime || duration)}</span>
    </div>
  );
}
