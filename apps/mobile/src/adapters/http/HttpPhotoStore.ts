import { downloadUrlsSchema, uploadUrlSchema } from '@property-visit-notes/protocol';
import type { z } from 'zod';

import type { ApiResult } from '../../services/ApiResult';
import type { FileTransfer } from '../../services/FileTransfer';
import type { PhotoReference, PhotoSize, PhotoStore } from '../../services/PhotoStore';
import type { AuthorizedHttpClient } from './AuthorizedHttpClient';
import { buildSearchPath } from './buildSearchPath';
import { createJsonParser, isRefusal, parseEmptyResponse, UNREACHABLE } from './responses';
import { runWithTimeout } from './runWithTimeout';

// A 1.5 MB photo takes about 190 s at 64 kbit/s.
const TRANSFER_TIMEOUT_MS = 240_000;
const MAX_URLS_PER_TRANSFER = 2;

export class HttpPhotoStore implements PhotoStore {
  constructor(
    private readonly client: AuthorizedHttpClient,
    private readonly fileTransfer: FileTransfer,
  ) {}

  // Only an expired URL repeats the PUT: the upload queue counts and schedules the other retries.
  async uploadPhoto(photo: PhotoReference, sourcePath: string): Promise<ApiResult> {
    for (let urlCount = 0; urlCount < MAX_URLS_PER_TRANSFER; urlCount += 1) {
      const urlResult = await this.requestSignedUrl(photo, 'upload-url', uploadUrlSchema);
      if (!urlResult.ok) return urlResult;

      const result = await runWithTimeout(
        (signal) => this.fileTransfer.uploadFile(sourcePath, urlResult.value.url, signal),
        TRANSFER_TIMEOUT_MS,
      ).then(parseEmptyResponse, () => UNREACHABLE);
      if (!isRefusal(result, 'url_expired')) return result;
    }
    return UNREACHABLE;
  }

  // `downloadFile` reports no status, so any failure is treated as a possibly expired URL.
  async downloadPhoto(
    photo: PhotoReference,
    size: PhotoSize,
    destinationPath: string,
  ): Promise<ApiResult> {
    for (let urlCount = 0; urlCount < MAX_URLS_PER_TRANSFER; urlCount += 1) {
      const urlResult = await this.requestSignedUrl(photo, 'download-url', downloadUrlsSchema);
      if (!urlResult.ok) return urlResult;

      const url = size === 'full' ? urlResult.value.url : urlResult.value.thumbnailUrl;
      const isDownloaded = await runWithTimeout(
        (signal) => this.fileTransfer.downloadFile(url, destinationPath, signal),
        TRANSFER_TIMEOUT_MS,
      ).then(
        () => true,
        () => false,
      );
      if (isDownloaded) return { ok: true, value: undefined };
    }
    return UNREACHABLE;
  }

  private requestSignedUrl<Value>(
    { searchId, id }: PhotoReference,
    endpoint: 'upload-url' | 'download-url',
    schema: z.ZodType<Value>,
  ): Promise<ApiResult<Value>> {
    return this.client.sendRequest({
      method: 'POST',
      path: buildSearchPath(searchId, 'photos', id, endpoint),
      body: {},
      parseResponse: createJsonParser(schema),
    });
  }
}
