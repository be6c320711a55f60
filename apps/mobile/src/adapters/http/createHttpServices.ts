import type { FileTransfer } from '../../services/FileTransfer';
import type { RemoteServices } from '../../services/StoreServices';
import type { TokenStorage } from '../../services/TokenStorage';
import { AuthorizedHttpClient } from './AuthorizedHttpClient';
import { HttpArticleClient } from './HttpArticleClient';
import { HttpAuthClient } from './HttpAuthClient';
import { HttpClient, type HttpClientOptions } from './HttpClient';
import { HttpPhotoStore } from './HttpPhotoStore';
import { HttpSyncClient } from './HttpSyncClient';

interface HttpServicesOptions extends HttpClientOptions {
  tokenStorage: TokenStorage;
  fileTransfer: FileTransfer;
}

export function createHttpServices(options: HttpServicesOptions): RemoteServices {
  const httpClient = new HttpClient(options);
  const authorizedClient = new AuthorizedHttpClient(httpClient, options.tokenStorage);
  return {
    authClient: new HttpAuthClient(httpClient, authorizedClient),
    syncClient: new HttpSyncClient(authorizedClient),
    photoStore: new HttpPhotoStore(authorizedClient, options.fileTransfer),
    articleClient: new HttpArticleClient(httpClient),
  };
}
