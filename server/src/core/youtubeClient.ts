export interface YoutubeClient {
  /** Resolves to null when the title is unavailable for any reason, and never rejects. */
  fetchTitle(youtubeId: string): Promise<string | null>;
}
