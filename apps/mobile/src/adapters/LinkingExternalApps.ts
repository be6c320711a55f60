import { Linking, Platform } from 'react-native';

import type { ExternalApps } from '../services/ExternalApps';

export class LinkingExternalApps implements ExternalApps {
  async openWebPage(url: string): Promise<void> {
    await Linking.openURL(url);
  }

  async dialPhoneNumber(phoneNumber: string): Promise<void> {
    // In "+33 (0)6 12 34 56 78", the trunk prefix in parentheses is not dialled.
    const digits = phoneNumber.replace(/^(\+[\d\s]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
    await Linking.openURL(`tel:${digits}`);
  }

  async openMap(address: string): Promise<void> {
    const mapUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
    await Linking.openURL(`${mapUrl}?q=${encodeURIComponent(address)}`);
  }

  openAppSettings(): Promise<void> {
    return Linking.openSettings();
  }
}
