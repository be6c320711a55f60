/** Moves files between `PhotoFiles` paths and URLs. */
export interface FileTransfer {
  /** Sends the JPEG with PUT. Resolves on any HTTP status; rejects when no response arrives. */
  uploadFile(
    sourcePath: string,
    url: string,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }>;
  /** Writes `destinationPath` atomically. Rejects on a network failure or a status other than 2xx. */
  downloadFile(url: string, destinationPath: string, signal: AbortSignal): Promise<void>;
}
