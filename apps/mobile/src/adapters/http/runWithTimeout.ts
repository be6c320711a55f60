/**
 * Aborts `operation` after `timeoutMs`, or when `callerSignal` aborts. It then rejects without
 * waiting for `operation`, because a cancelled native request may never settle its promise.
 */
export async function runWithTimeout<Value>(
  operation: (signal: AbortSignal) => Promise<Value>,
  timeoutMs: number,
  callerSignal?: AbortSignal,
): Promise<Value> {
  if (callerSignal?.aborted) throw new Error('callerSignal is already aborted');

  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  callerSignal?.addEventListener('abort', abortOperation);
  try {
    return await new Promise<Value>((resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`operation was cancelled or exceeded timeoutMs of ${timeoutMs}`)),
      );
      operation(controller.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortOperation);
  }
}
