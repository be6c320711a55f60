/** Keys are relative paths separated by `/`. */
export interface FileStorage {
  /** Atomic: a reader sees either the whole file or none of it. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves with null when no file has this key. */
  readFile(key: string): Promise<Buffer | null>;
  /** Deletes a file, or a directory with its content. A missing key is not an error. */
  deleteRecursively(key: string): Promise<void>;
  /** Deletes what interrupted writes left behind before `cutoffMs`. */
  deleteIncompleteFiles(cutoffMs: number): Promise<void>;
}
