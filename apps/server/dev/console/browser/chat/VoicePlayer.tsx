import { Pause, Play } from 'lucide-preact';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { IconButton } from '../controls.tsx';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

export function VoicePlayer({ url, onError }: { url: string; onError(): void }): VNode {
  const audioRef = useRef<HTMLAudioElement>(null);
  const [{ paused, currentTime, duration }, setPlayback] = useState({ paused: true, currentTime: 0, duration: 0 });

  function updatePlayback({ currentTarget: audio }: { currentTarget: HTMLAudioElement }): void {
    // The duration of an Ogg file is infinite until the browser has read its last page.
    setPlayback({
      paused: audio.paused,
      currentTime: audio.currentTime,
      duration: Number.isFinite(audio.duration) ? audio.duration : 0,
    });
  }

  return (
    <div class="voice-player">
      <audio
        ref={audioRef}
        src={url}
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
