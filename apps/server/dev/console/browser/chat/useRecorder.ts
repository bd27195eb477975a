import { useState } from 'preact/hooks';

interface Recorder {
  isRecording: boolean;
  startRecording(): Promise<void>;
  /** Releases the microphone and returns the audio. */
  stopRecording(): Promise<Blob>;
}

export function useRecorder(): Recorder {
  const [mediaRecorder, setMediaRecorder] = useState<MediaRecorder | null>(null);

  async function startRecording(): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((cause: unknown) => {
      throw new Error('the microphone is unavailable. Allow it for this page, or attach an audio file.', { cause });
    });
    const recorder = new MediaRecorder(stream);
    recorder.start();
    setMediaRecorder(recorder);
  }

  function stopRecording(): Promise<Blob> {
    setMediaRecorder(null);
    return new Promise((resolve) => {
      mediaRecorder?.addEventListener('dataavailable', (event) => resolve(event.data));
      mediaRecorder?.stop();
      mediaRecorder?.stream.getTracks().forEach((track) => track.stop());
    });
  }

  return { isRecording: mediaRecorder !== null, startRecording, stopRecording };
}
