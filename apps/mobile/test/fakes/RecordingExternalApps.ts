import type { ExternalApps } from '../../src/services/ExternalApps';

type AppRequest = { app: 'browser' | 'phone' | 'maps'; target: string } | { app: 'settings' };

export class RecordingExternalApps implements ExternalApps {
  readonly requests: AppRequest[] = [];
  isFailing = false;

  openWebPage(url: string) {
    return this.recordRequest({ app: 'browser', target: url });
  }

  dialPhoneNumber(phoneNumber: string) {
    return this.recordRequest({ app: 'phone', target: phoneNumber });
  }

  openMap(address: string) {
    return this.recordRequest({ app: 'maps', target: address });
  }

  openAppSettings() {
    return this.recordRequest({ app: 'settings' });
  }

  private async recordRequest(request: AppRequest) {
    if (this.isFailing) throw new Error('RecordingExternalApps.isFailing is true');
    this.requests.push(request);
  }
}
