export interface FileSink {
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

/** A file from outside the app that the user chose. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Gives fewer bytes than asked only at the end of the file. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /** Removes the picker's copy. The user's own file is never touched. */
  discard: () => Promise<void>;
}

/** The app's documents folder and the ways in and out of it. Paths are relative, with slashes. */
export interface Files {
  /** Makes an empty file, and the folders that lead to it. */
  create: (path: string) => Promise<FileSink>;
  /** In one step, to a name that is free. It makes the folders that lead there. */
  move: (from: string, to: string) => Promise<void>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove: (path: string) => Promise<void>;
  /** The names of the files and folders in a folder; none for a missing one. */
  list: (folder: string) => Promise<string[]>;
  /** Null for a missing file. */
  sizeBytes: (path: string) => Promise<number | null>;
  /** Packs files into a new archive, each at its root under its own name. */
  zip: (paths: string[], target: string) => Promise<void>;
  /** Opens the share sheet. The system does not say whether the user sent the file. */
  share: (path: string, mimeType: string) => Promise<void>;
  /** Opens the document picker; none when the user backs out. */
  pick: () => Promise<PickedFile[]>;
  /** Null when the system does not say. */
  freeBytes: () => Promise<number | null>;
}
