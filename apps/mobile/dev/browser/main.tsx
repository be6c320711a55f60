import '@expo/metro-runtime';
import '../../src/i18n/polyfills';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { createBrowserServices } from './createBrowserServices';
import { ignoreClicksAfterDrags } from './ignoreClicksAfterDrags';
import { isWiderThanPhone, showPhoneFrame } from './phoneFrame';
import { takePreviewOptions } from './previewOptions';
import { simulateStorageFailure } from './simulateStorageFailure';

async function startApp(): Promise<void> {
  const options = takePreviewOptions();
  const services = await createBrowserServices(options);
  simulateStorageFailure(services, options.storage);
  ignoreClicksAfterDrags();
  registerRootComponent(() => <App services={services} />);
}

if (isWiderThanPhone()) {
  showPhoneFrame();
} else {
  void startApp();
}
