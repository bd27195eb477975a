import type { RefObject } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { DeviceControls } from '../../../../../mobile/dev/web/device/simulatedSystem.ts';
import type { ConsoleState } from '../../consoleContract.ts';
import { deletePreviewSession, useSignedInEmail } from './previewSession.ts';

const POLL_INTERVAL_MS = 100;

declare global {
  interface Window {
    deviceControls?: DeviceControls;
  }
}

export interface Preview {
  frameRef: RefObject<HTMLIFrameElement>;
  url: string;
  isOffline: boolean;
  signedInEmail: string | undefined;
  /** Undefined while the app starts. */
  controls: DeviceControls | undefined;
  setIsOffline(isOffline: boolean): void;
  signInWithLink(link: string): void;
}

/** Acts as the operating system of the app in `frameRef`. `onOpenUrl` receives the URLs that the app opens. */
export function usePreview({ apiUrl, previewBuiltAt }: ConsoleState, onOpenUrl: (url: string) => void): Preview {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DeviceControls>();
  const [isOffline, setIsOffline] = useState(false);
  const signedInEmail = useSignedInEmail(apiUrl);
  // A new build changes the URL, which reloads the frame.
  const url = `/preview/?${new URLSearchParams({ server: apiUrl, build: String(previewBuiltAt) })}`;

  // Each start of the app creates new controls, some time after the frame's load event.
  useLayoutEffect(() => {
    const intervalId = setInterval(
      () => setControls(frameRef.current?.contentWindow?.deviceControls),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  useLayoutEffect(() => {
    if (controls) {
      controls.handleOpenedUrl = onOpenUrl;
    }
  }, [controls, onOpenUrl]);

  useLayoutEffect(() => controls?.setNetworkStatus(isOffline ? 'offline' : 'online'), [controls, isOffline]);

  function signInWithLink(link: string): void {
    if (controls && !isOffline && !signedInEmail) {
      controls.deliverUrl(link);
      return;
    }
    // The app restarts signed out, so that it asks for no confirmation.
    deletePreviewSession();
    setIsOffline(false);
    frameRef.current?.contentWindow?.location.replace(`${url}&${new URLSearchParams({ link })}`);
  }

  return { frameRef, url, controls, isOffline, signedInEmail, setIsOffline, signInWithLink };
}
