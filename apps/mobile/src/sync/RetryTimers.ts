/** The photos that are waiting out a backoff delay. */
export class RetryTimers {
  private readonly timersByPhotoId = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly onElapsed: () => void) {}

  isWaiting(photoId: string): boolean {
    return this.timersByPhotoId.has(photoId);
  }

  startTimer(photoId: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.timersByPhotoId.delete(photoId);
      this.onElapsed();
    }, delayMs);
    this.timersByPhotoId.set(photoId, timer);
  }

  clearTimers(): void {
    this.timersByPhotoId.forEach((timer) => clearTimeout(timer));
    this.timersByPhotoId.clear();
  }
}
