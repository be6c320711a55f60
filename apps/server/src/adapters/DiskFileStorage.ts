import { randomUUID } from 'node:crypto';
import type { Dirent } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';

import type { FileStorage } from '../services/FileStorage';

/** Inside the root directory, because `rename` is atomic only within one file system. */
const TEMPORARY_DIRECTORY_NAME = 'incomplete';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

async function listEntries(path: string, options: { recursive: boolean }): Promise<Dirent[]> {
  const entries = await readdir(path, { ...options, withFileTypes: true }).catch(ignoreMissingFile);
  return entries ?? [];
}

export class DiskFileStorage implements FileStorage {
  private readonly temporaryDirectory: string;

  private constructor(private readonly rootDirectory: string) {
    this.temporaryDirectory = join(rootDirectory, TEMPORARY_DIRECTORY_NAME);
  }

  /** Creates `rootDirectory` when it is missing. */
  static async open(rootDirectory: string): Promise<DiskFileStorage> {
    const storage = new DiskFileStorage(rootDirectory);
    await mkdir(storage.temporaryDirectory, { recursive: true });
    return storage;
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    const temporaryPath = join(this.temporaryDirectory, randomUUID());
    const path = join(this.rootDirectory, key);
    await writeFile(temporaryPath, content, { flush: true });
    await mkdir(dirname(path), { recursive: true });
    await rename(temporaryPath, path);
  }

  readFile(key: string): Promise<Buffer | null> {
    return readFile(join(this.rootDirectory, key)).catch(ignoreMissingFile);
  }

  async listDirectoryNames(directoryKey: string): Promise<string[]> {
    const entries = await listEntries(join(this.rootDirectory, directoryKey), { recursive: false });
    return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
  }

  async listFileKeys(directoryKey: string): Promise<string[]> {
    const entries = await listEntries(join(this.rootDirectory, directoryKey), { recursive: true });
    return entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => relative(this.rootDirectory, join(parentPath, name)))
      .map((path) => path.replaceAll(sep, '/'));
  }

  deleteRecursively(key: string): Promise<void> {
    return rm(join(this.rootDirectory, key), { recursive: true, force: true });
  }

  async deleteIncompleteFiles(cutoffMs: number): Promise<void> {
    for (const fileName of await readdir(this.temporaryDirectory)) {
      const path = join(this.temporaryDirectory, fileName);
      const stats = await stat(path).catch(ignoreMissingFile);
      if (stats && stats.mtimeMs < cutoffMs) await rm(path, { force: true });
    }
  }
}
