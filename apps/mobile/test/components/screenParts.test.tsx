import { act, fireEvent, screen } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { Button, Sheet, Text } from '../../src/components';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useSave } from '../../src/hooks/useSave';
import { StoresContext } from '../../src/hooks/useStores';
import { VisitGuard } from '../../src/screens/shared/VisitGuard';
import { UiProviders } from '../../src/shell/UiProviders';
import { createPhone } from '../support/createPhone';
import { buildSearchFields, buildVisitFields } from '../support/factories';
import { advanceTimers } from '../support/renderApp';

function Layout() {
  return (
    <UiProviders locale="en" appearance="light">
      <Stack />
    </UiProviders>
  );
}

function OpenButton() {
  const navigation = useAppNavigation();
  const openTwice = () => {
    navigation.push('/detail');
    navigation.push('/detail');
  };
  return <Button label="Open" onPress={openTwice} />;
}

function BackButton() {
  return <Button label="Back" onPress={useAppNavigation().goBack} />;
}

async function renderDetail(detail: ReactNode, initialUrl = '/detail') {
  await renderRouter({ _layout: Layout, index: OpenButton, detail: () => detail }, { initialUrl });
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

afterEach(() => jest.restoreAllMocks());

describe('useAppNavigation', () => {
  test('opens one screen when the navigation is repeated', async () => {
    await renderDetail(<BackButton />, '/');

    await pressButton('Open');

    expect(screen.getAllByText('Back', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('navigates again as soon as the screen regains the focus', async () => {
    await renderDetail(<BackButton />, '/');
    await pressButton('Open');
    await pressButton('Back');

    await pressButton('Open');

    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('goes back to the root when there is no history', async () => {
    await renderDetail(<BackButton />);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});

describe('useSave', () => {
  function FailingSaveButton() {
    const save = useSave();
    const failWrite = () => {
      throw new Error('database or disk is full');
    };
    return <Button label="Save" onPress={() => save(failWrite)} />;
  }

  test.each([
    ['a screen', <FailingSaveButton key="screen" />],
    [
      'a sheet',
      <Sheet key="sheet" isOpen title="Rename" onClose={jest.fn()}>
        <FailingSaveButton />
      </Sheet>,
    ],
  ])('shows one toast when a write fails in %s', async (_location, content) => {
    jest.spyOn(console, 'warn').mockImplementation();
    await renderDetail(content);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});

describe('useAsyncAction', () => {
  function ActionButton({ action }: { action: (signal: AbortSignal) => Promise<unknown> }) {
    return <Button label="Run" onPress={useAsyncAction(action).run} />;
  }

  async function startPendingAction() {
    const signals: AbortSignal[] = [];
    await renderDetail(
      <ActionButton action={(signal) => new Promise(() => signals.push(signal))} />,
    );
    await pressButton('Run');
    return signals;
  }

  test('ignores a second call while the first is pending', async () => {
    const signals = await startPendingAction();

    await pressButton('Run');

    expect(signals).toHaveLength(1);
  });

  test('aborts the pending call on unmount', async () => {
    const [signal] = await startPendingAction();

    await screen.unmount();

    expect(signal.aborted).toBe(true);
  });
});

describe('VisitGuard', () => {
  async function openVisit(routeParameters = {}) {
    const { stores } = await createPhone();
    const search = stores.notebook.getSearch(stores.notebook.createSearch(buildSearchFields(), []));
    const visitId = search.visits.createVisit(buildVisitFields({ addressLabel: 'Rue Bonnand' }));
    await renderDetail(
      <StoresContext value={stores}>
        <VisitGuard searchId={search.id} visitId={visitId} {...routeParameters}>
          {(_search, visit) => <Text role="heading">{visit.addressLabel}</Text>}
        </VisitGuard>
      </StoresContext>,
    );
    return { search, visitId };
  }

  test.each([
    [{}, 'Rue Bonnand'],
    [{ visitId: 'unknown' }, 'Visit not found'],
    [{ searchId: 'unknown' }, 'Search not found'],
  ])('with %j shows "%s"', async (routeParameters, name) => {
    await openVisit(routeParameters);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('reports a deletion only if the screen stays open', async () => {
    const { search, visitId } = await openVisit();

    await act(() => search.visits.deleteVisit(visitId));
    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
    await advanceTimers(1000);

    expect(screen.getByRole('heading', { name: 'This visit was deleted' })).toBeOnTheScreen();
  });
});
