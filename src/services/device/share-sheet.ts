export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The recipient gets the file under `fileName`, whose extension sets its type. */
  shareFile(uri: string, fileName: string): Promise<void>;
}
