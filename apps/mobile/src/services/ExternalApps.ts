/** Each method rejects when no app can handle the request. */
export interface ExternalApps {
  openWebPage(url: string): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
  openMap(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
