/** A file in the cache directory, which the OS may clear at any time. */
export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickDocuments(options?: { allowsMultiple?: boolean }): Promise<PickedFile[]>;
  pickPhoto(): Promise<PickedFile | 'cancelled'>;
  takePhoto(): Promise<PickedFile | 'cancelled' | 'denied'>;
}
