export interface AacJob {
  /** The names of two files in the folder that `Files` keeps. */
  readonly wavName: string;
  readonly m4aName: string;
  readonly signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface AacEncoder {
  /**
   * Encodes one of the app's own WAV files as AAC in a new M4A file. When it fails or is aborted it
   * stops writing, rejects, and leaves the files for the caller to remove.
   */
  encode(job: AacJob): Promise<void>;
}
