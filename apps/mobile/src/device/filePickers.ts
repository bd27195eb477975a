export interface PickedFile {
  /** A `Files` path in the temporary directory. Copy the file to keep it past this launch. */
  path: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** The caller requests the matching permission first. */
export interface FilePickers {
  /** Returns no files if the user cancels. */
  pickPhotos(): Promise<PickedFile[]>;
  /** Returns null if the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  /** Accepts a file of any type. Returns null if the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
}
