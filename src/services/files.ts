/** What kind of file the share sheet is handed: Android reads the MIME type, and iOS the UTI. */
export interface FileType {
  readonly mimeType: string;
  readonly uti: string;
}

export interface FileWriter {
  /** Appends. The bytes may be reused once this has settled. */
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

/** The folder in the cache where exports wait to be shared. Its files go by their plain names. */
export interface Files {
  freeBytes(): Promise<number>;
  /** Starts an empty file, in place of any that has the name. */
  create(name: string): Promise<FileWriter>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  /** Resolves whether or not the user picks a destination: the system does not tell. */
  share(name: string, type: FileType): Promise<void>;
  /** Whether full storage explains an error. To be asked before anything is removed. */
  isStorageFull(error: unknown): boolean;
  /** Empties the folder. It waits for a launch, since another app may still be reading a share. */
  clearExports(): void;
}
