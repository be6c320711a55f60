import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { MarkdownBody } from '../../src/screens/Article/MarkdownBody';
import { UiProviders } from '../../src/shell/UiProviders';
import { createPhone } from '../support/createPhone';
import { buildArticle } from '../support/factories';
import { advanceTimers, renderApp } from '../support/renderApp';

const OFFLINE_MESSAGE = 'Offline. Showing the advice saved on this phone.';

async function openAdviceOffline() {
  const phone = await createPhone();
  phone.services.deviceStatus.setOnline(false);
  await renderApp(phone, '/advice');
  return phone;
}

async function openArticle(bodyMarkdown: string) {
  const phone = await createPhone();
  phone.backend.articles = [buildArticle({ id: 'sample', bodyMarkdown })];
  await phone.stores.articles.refreshList();
  await renderApp(phone, '/articles/sample');
  return phone;
}

describe('the article list', () => {
  test('acceptance check 11: choosing English in Settings switches the article list', async () => {
    const phone = await createPhone({ languageCode: 'fr' });
    const { user } = await renderApp(phone, '/advice');
    expect(screen.getByText('Fixer son vrai budget')).toBeOnTheScreen();

    await user.press(screen.getByLabelText('Réglages'));
    await user.press(screen.getByRole('radio', { name: 'English' }));
    await user.press(screen.getByLabelText('Advice'));

    expect(screen.getByText('Set your real budget')).toBeOnTheScreen();
    expect(screen.queryByText('Fixer son vrai budget')).toBeNull();
  });

  test('shows only the articles of the chosen stage', async () => {
    await renderApp(await createPhone(), '/advice');

    await fireEvent.press(screen.getByRole('radio', { name: 'During' }));

    expect(screen.getByText('The first ten minutes')).toBeOnTheScreen();
    expect(screen.queryByText('Set your real budget')).toBeNull();
  });

  test('opens a starter article offline', async () => {
    await openAdviceOffline();

    await fireEvent.press(screen.getByRole('button', { name: /Set your real budget/ }));

    expect(await screen.findByRole('heading', { name: 'See a lender first' })).toBeOnTheScreen();
  });

  test('shows the offline message until the connection returns', async () => {
    const phone = await openAdviceOffline();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await act(() => phone.services.deviceStatus.setOnline(true));
    await advanceTimers();

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  test('reports an unreachable server when the phone is online', async () => {
    const phone = await createPhone();
    phone.backend.isReachable = false;

    await renderApp(phone, '/advice');

    expect(await screen.findByText(/^Can’t reach the server/)).toBeOnTheScreen();
  });

  test('fetches a new article each time the tab is shown', async () => {
    const phone = await createPhone();
    const { user } = await renderApp(phone, '/advice');
    await user.press(screen.getByLabelText('Calculators'));
    phone.backend.articles = [buildArticle({ title: 'Planning the move' })];

    await user.press(screen.getByLabelText('Advice'));

    expect(await screen.findByText('Planning the move')).toBeOnTheScreen();
  });

  test('fetches a new article on pull to refresh', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/advice');
    phone.backend.articles = [buildArticle({ title: 'Planning the move' })];
    const [scrollView] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));

    await act(() => scrollView?.props.refreshControl.props.onRefresh());

    expect(await screen.findByText('Planning the move')).toBeOnTheScreen();
  });

  test('says so when a stage has no article', async () => {
    const phone = await createPhone();
    phone.backend.articles = [];

    await renderApp(phone, '/advice');

    expect(await screen.findByText('No advice for this stage yet')).toBeOnTheScreen();
  });
});

describe('the reader', () => {
  test.each([
    ['emphasis', 'A **bold** and *slanted* word', 'A bold and slanted word'],
    ['a nested list', '- Roof\n  - Gutters', 'Gutters'],
    ['a numbered list from its first number', '3. Offer\n4. Deed', '4.'],
    ['a quote', '> Pay nothing yet', 'Pay nothing yet'],
    ['a table', '| Lease | Deposit |\n| - | - |\n| Furnished | Two months |', 'Two months'],
    ['a code block', '```\nrent × 12\n```', 'rent × 12'],
    ['inline HTML', 'A <b>bold</b> claim', 'A <b>bold</b> claim'],
    ['an HTML block', '<script>alert(1)</script>', '<script>alert(1)</script>'],
  ])('renders %s as text', async (_description, markdown, expectedText) => {
    await render(
      <UiProviders locale="en" appearance="light">
        <MarkdownBody markdown={markdown} />
      </UiProviders>,
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens an HTTPS link in the browser', async () => {
    const phone = await openArticle('See [the rule](https://example.com/rule).');

    await fireEvent.press(screen.getByRole('link', { name: 'the rule' }));

    expect(phone.services.externalApps.requests).toEqual([
      { app: 'browser', target: 'https://example.com/rule' },
    ]);
  });

  test('renders any other link as plain text', async () => {
    await openArticle('[One](http://example.com) and [two](javascript:alert(1))');

    expect(screen.getByText('One and two')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('says so when the open article is withdrawn', async () => {
    const phone = await openArticle('Book the van early.');
    phone.backend.articles = [];

    await act(() => phone.stores.articles.refreshList());

    expect(
      screen.getByRole('heading', { name: 'This article is not available' }),
    ).toBeOnTheScreen();
  });

  test('leads from a link to an unknown article back to the list', async () => {
    const app = await renderApp(await createPhone(), '/articles/unknown');

    await app.user.press(screen.getByRole('button', { name: 'Back to the advice' }));

    expect(app.getPathname()).toBe('/advice');
  });
});
