export interface TextFile {
  /** Includes the extension, which determines the file's type. */
  name: string;
  text: string;
}

export type ShareStatus = 'completed' | 'cancelled';

/** A temporary copy of the file that the user picked. */
export interface PickedFile {
  /** Does not read the contents. */
  readByteCount: () => Promise<number>;
  /** Rejects when the bytes are not valid text. */
  readText: () => Promise<string>;
  /** Never rejects. */
  removeCopy: () => Promise<void>;
}

export interface Files {
  /**
   * Offers the file, encoded as UTF-8, in the share sheet. The promise stays pending when the sheet closes
   * because the user cancelled inside a destination such as Print, so the UI must not block on it.
   */
  shareTextFile: (file: TextFile) => Promise<ShareStatus>;
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
