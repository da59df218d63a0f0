export type DeepLinks = {
  /**
   * Calls `onUrl` with each URL that opens the app, and returns the function that unsubscribes.
   * Only the first subscriber receives the launch URL, so a restart after a crash does not load it
   * again.
   */
  subscribe(onUrl: (url: string) => void): () => void;
};
