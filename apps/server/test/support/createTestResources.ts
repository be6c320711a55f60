import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTestDatabase } from './createTestDatabase';
import { startSmtpServer } from './startSmtpServer';

/** Creates what one deployment needs: a database, an SMTP server and a photo directory. */
export async function createTestResources() {
  const database = await createTestDatabase();
  const smtpServer = await startSmtpServer();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'property-visit-notes-photos-'));

  /** Returns the sorted storage keys of the photos and thumbnails, of one search or of all. */
  async function listPhotoKeys(searchId?: string) {
    const prefix = searchId ? `searches/${searchId}/` : '';
    const paths = await readdir(photoDirectory, { recursive: true });
    return paths.filter((path) => path.startsWith(prefix) && path.endsWith('.jpg')).sort();
  }

  async function releaseResources() {
    await smtpServer.close();
    await database.dropDatabase();
    await rm(photoDirectory, { recursive: true });
  }

  /** The variables that the production entry point requires. */
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Property Visit Notes <no-reply@example.com>',
    PUBLIC_URL: 'https://notes.example.com',
    PHOTO_DIRECTORY: photoDirectory,
    SIGNING_SECRET: 'test-signing-secret-of-32-characters',
  };

  return { database, smtpServer, photoDirectory, environment, listPhotoKeys, releaseResources };
}

export type TestResources = Awaited<ReturnType<typeof createTestResources>>;
