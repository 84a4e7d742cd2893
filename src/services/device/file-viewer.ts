export interface FileViewer {
  /** Hands the file to another app. The extension of `fileName` decides which apps can open it. */
  openFile(uri: string, fileName: string): Promise<void>;
}
