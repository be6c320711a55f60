import './i18n/polyfills';

import { invariant } from 'es-toolkit';
import { registerRootComponent } from 'expo';

import { createPhoneServices } from './adapters/createPhoneServices';
import { App } from './App';

// app.config.ts refuses to bundle a release unless this is an HTTPS address.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
invariant(apiUrl, 'EXPO_PUBLIC_API_URL is not set');

const services = createPhoneServices(apiUrl);

registerRootComponent(() => <App services={services} />);
