import '@expo/metro-runtime';
import '../../src/i18n/polyfills';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import type { Services } from '../../src/services/Services';
import { createBrowserServices } from './createBrowserServices';
import { ignoreClicksAfterDrags } from './ignoreClicksAfterDrags';
import { isWiderThanPhone, showPhoneFrame } from './phoneFrame';
import { takePreviewOptions } from './previewOptions';
import { simulateStorageFailure } from './simulateStorageFailure';

declare global {
  interface Window {
    /** For the browser's console and for Playwright. */
    previewServices: Services;
  }
}

async function startApp(): Promise<void> {
  const options = takePreviewOptions();
  const services = await createBrowserServices(options);
  simulateStorageFailure(services, options.storage);
  window.previewServices = services;
  ignoreClicksAfterDrags();
  registerRootComponent(() => <App services={services} />);
}

if (isWiderThanPhone()) {
  showPhoneFrame();
} else {
  void startApp();
}
