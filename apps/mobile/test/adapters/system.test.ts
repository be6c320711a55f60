import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { CodedError } from 'expo';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Appearance, AppState, Linking, Platform, Share } from 'react-native';

import { ExpoClipboard } from '../../src/adapters/ExpoClipboard';
import { ExpoDeviceLocale } from '../../src/adapters/ExpoDeviceLocale';
import { ExpoShareSheet } from '../../src/adapters/ExpoShareSheet';
import { LinkingExternalApps } from '../../src/adapters/LinkingExternalApps';
import { NativeDeviceStatus } from '../../src/adapters/NativeDeviceStatus';
import { NativeSystemAppearance } from '../../src/adapters/NativeSystemAppearance';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', languageCode: 'de', currencyCode: 'CHF' },
    { languageTag: 'und', languageCode: null, currencyCode: null },
    { languageTag: 'fr-FR', languageCode: 'fr', currencyCode: 'EUR' },
  ],
}));

describe('ExpoShareSheet', () => {
  const shareSheet = new ExpoShareSheet();
  const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      const file = new File(Paths.cache, '5f0c.pdf');
      await file.write(`${options?.width}x${options?.height}`);
      return { uri: file.uri, numberOfPages: 1 };
    });
  });

  test('resolves when the user dismisses the sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction', activityType: null });

    await expect(shareSheet.shareText('Rue Vaubecour')).resolves.toBeUndefined();
  });

  test('shares a CSV file with the latest contents', async () => {
    await shareSheet.shareCsv('visits.csv', 'first export');
    await shareSheet.shareCsv('visits.csv', 'pièces');

    expect(await getSharedFile().text()).toBe('pièces');
  });

  test('prints a PDF on A4 paper', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Report</p>');

    expect(await getSharedFile().text()).toBe('595x842');
  });

  test('shares a PDF under the given name', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Report</p>');

    expect(getSharedFile().name).toBe('report.pdf');
  });

  test('rejects when the share sheet cannot open', async () => {
    const error = new CodedError(
      'ERR_SHARING_IN_PROGRESS',
      'Another share request is being processed now.',
    );
    jest.mocked(shareAsync).mockRejectedValueOnce(error);

    await expect(shareSheet.shareCsv('visits.csv', '')).rejects.toBe(error);
  });

  test('rejects when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while printing'));

    await expect(shareSheet.sharePdf('report.pdf', '')).rejects.toThrow('printing');
  });
});

describe('LinkingExternalApps', () => {
  const externalApps = new LinkingExternalApps();

  test.each([
    ['06 12 34 56 78', 'tel:0612345678'],
    ['+33 (0)6.12.34.56.78', 'tel:+33612345678'],
    ['(020) 7946-0018', 'tel:02079460018'],
  ])('dials %s as %s', async (phoneNumber, expectedUrl) => {
    await externalApps.dialPhoneNumber(phoneNumber);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('opens the platform’s map with the address encoded', async () => {
    await externalApps.openMap('Rue A & B');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?q=Rue%20A%20%26%20B',
        android: 'geo:0,0?q=Rue%20A%20%26%20B',
      }),
    );
  });

  test('rejects when no app handles the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(externalApps.openWebPage('https://example.com')).rejects.toThrow('Unable to open');
  });
});

describe('NativeDeviceStatus', () => {
  test.each([
    [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
    [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
    [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
  ])('reports the network state %j as isOnline %s', (state, expectedIsOnline) => {
    const listener = jest.fn();
    new NativeDeviceStatus().subscribeToConnection(listener);
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    emitState(state as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  });

  test('reports the foreground state on subscribing', () => {
    const listener = jest.fn();

    new NativeDeviceStatus().subscribeToForeground(listener);

    expect(listener).toHaveBeenCalledWith(true);
  });

  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ] as const)('reports the app state %s as isInForeground %s', (state, expectedIsInForeground) => {
    const listener = jest.fn();
    new NativeDeviceStatus().subscribeToForeground(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    emitState(state);

    expect(listener).toHaveBeenNthCalledWith(2, expectedIsInForeground);
  });
});

describe('ExpoDeviceLocale', () => {
  test('lists the known language codes in order of preference', () => {
    expect(new ExpoDeviceLocale().getLanguageCodes()).toEqual(['de', 'fr']);
  });

  test('returns the currency of the first locale', () => {
    expect(new ExpoDeviceLocale().getCurrencyCode()).toBe('CHF');
  });
});

test('ExpoClipboard reads an empty string when pasting is denied', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');

  expect(await new ExpoClipboard().readText()).toBe('');
});

test('ExpoClipboard rejects a write when the clipboard is unavailable', async () => {
  const error = new CodedError('ERR_CLIPBOARD_UNAVAILABLE', 'The service is unavailable');
  jest.mocked(setStringAsync).mockRejectedValue(error);

  await expect(new ExpoClipboard().writeText('ABCD2345')).rejects.toBe(error);
});

test.each([
  ['system', 'auto'],
  ['dark', 'dark'],
] as const)(
  'NativeSystemAppearance applies %s as the colour scheme %s',
  (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

    new NativeSystemAppearance().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
