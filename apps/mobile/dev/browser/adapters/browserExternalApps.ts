import type { ExternalApps } from '../../../src/services/ExternalApps';

async function openTab(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export const browserExternalApps: ExternalApps = {
  openWebPage: openTab,
  dialPhoneNumber: (phoneNumber) => openTab(`tel:${encodeURIComponent(phoneNumber)}`),
  openMap: (address) =>
    openTab(`https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`),
  openAppSettings: async () => window.alert('On a phone, this opens the app’s system settings.'),
};
