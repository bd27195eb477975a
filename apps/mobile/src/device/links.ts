import type { Unsubscribe } from './unsubscribe';

export interface MapLocation {
  latitude: number;
  longitude: number;
  label: string;
}

/** An incoming URL is `https://<server>/<path>` or `savesearch://<path>`. */
export interface Links {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports the URLs that arrive while the app runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Shows `location` in the maps app. Rejects if there is none. */
  openMap(location: MapLocation): Promise<void>;
}
