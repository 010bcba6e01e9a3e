export interface PickedFile {
  name: string;
  /** Known before `readBytes`, so that an oversized file is never loaded into memory. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Produces a file's content by calling `appendText` once per chunk. */
export type ContentWriter = (appendText: (text: string) => void) => Promise<void>;

/** Moves files into and out of the app through the system's picker and share sheet. */
export interface FileExchange {
  /** Resolves with null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes a UTF-8 file and shares it. Nothing is shared if `writeContent` rejects. */
  shareCsv: (fileName: string, writeContent: ContentWriter) => Promise<void>;
  /** Prints `html` to an A4 PDF and shares it. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Deletes the app's own copy of the last picked or shared file. */
  deleteCachedFiles: () => void;
}
