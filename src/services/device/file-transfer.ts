export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart part `file`, after `fields`. */
  fileUri: string;
  fields: Record<string, string>;
  /** Receives a number from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Streams between the network and the disk, without holding a file in JavaScript memory. */
export interface FileTransfer {
  /** Resolves for any HTTP status, and rejects if no response arrives. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Resolves with the URI of a complete temporary file, and rejects unless the status is 2xx. */
  download(request: TransferRequest): Promise<string>;
}
