/** Opened by the launcher shortcut on both platforms. */
export const PANIC_URL = 'fourleaf://panic';

export interface Links {
  /** Resolves to the URL that launched the app, or null. Later calls in a launch resolve to null. */
  consumeLaunchUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. Returns a function that removes `listener`. */
  subscribe(listener: (url: string) => void): () => void;
  openSystemSettings(): Promise<void>;
}
