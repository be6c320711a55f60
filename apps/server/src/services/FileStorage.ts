/** Keys are relative paths separated by `/`. */
export interface FileStorage {
  /** Atomic: a reader sees either the whole file or none of it. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves with null when no file has this key. */
  readFile(key: string): Promise<Buffer | null>;
  /** Resolves with the names of a directory's subdirectories. A missing directory has none. */
  listDirectoryNames(directoryKey: string): Promise<string[]>;
  /** Resolves with the keys of the files under a directory, at any depth. */
  listFileKeys(directoryKey: string): Promise<string[]>;
  /** Deletes a file, or a directory with its content. A missing key is not an error. */
  deleteRecursively(key: string): Promise<void>;
  /** Deletes what interrupted writes left behind before `cutoffMs`. */
  deleteIncompleteFiles(cutoffMs: number): Promise<void>;
}
