export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}
