import { render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { Text } from '../../src/components';
import { AppLoader } from '../../src/shell/AppLoader';
import { StoresProvider } from '../../src/shell/StoresProvider';
import { createPhone, type Phone } from '../support/createPhone';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp, ROUTES_DIRECTORY } from '../support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

async function launchApp({ services }: Phone) {
  jest.useFakeTimers();
  await render(
    <AppLoader services={services}>
      <Text>Loaded</Text>
    </AppLoader>,
  );
  await advanceTimers();
}

async function createPhoneThatFailsOnce(languageCode = 'en') {
  const phone = await createPhone({ languageCode });
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(phone.services.sqliteExecutor, 'executeStatement').mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  return phone;
}

function BrokenRoute(): never {
  throw new Error('render failed');
}

async function renderBrokenRoute() {
  const { services, stores } = await createPhone();
  jest.spyOn(console, 'error').mockReturnValue();
  await renderRouter(
    { appDir: ROUTES_DIRECTORY, overrides: { broken: BrokenRoute } },
    {
      initialUrl: '/broken',
      wrapper: ({ children }) => (
        <StoresProvider services={services} stores={stores}>
          {children}
        </StoresProvider>
      ),
    },
  );
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('keeps the splash screen while the stores are opening', async () => {
  const phone = await createPhone();
  phone.services.photoFiles.listPaths = () => new Promise(() => {});

  await launchApp(phone);

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen even when the database fails to open', async () => {
  await launchApp(await createPhoneThatFailsOnce());

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('explains a failure to open the database in the phone’s language', async () => {
  await launchApp(await createPhoneThatFailsOnce('fr'));

  expect(screen.getByText('Votre carnet ne s’est pas ouvert')).toBeOnTheScreen();
});

test('opens the app when a retry opens the database', async () => {
  await launchApp(await createPhoneThatFailsOnce());

  await pressButtons('Try again');

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

test('shows a recovery screen after a render error', async () => {
  await renderBrokenRoute();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('the header of a screen that failed does not show its route name', async () => {
  await renderBrokenRoute();

  const headers = screen.container.queryAll(({ type }) => type === 'RNSScreenStackHeaderConfig');

  expect(headers.at(-1)).toHaveProp('title', '');
});

test('the user can leave a screen that fails at every render', async () => {
  await renderBrokenRoute();

  await pressButtons('Go back');

  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('an unknown link offers a way back to Searches', async () => {
  const app = await renderApp(await createPhone(), '/no-such-page');

  await app.user.press(screen.getByRole('button', { name: 'Back to my searches' }));

  expect(app.getPathname()).toBe('/');
});
