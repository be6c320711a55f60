import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { createPhone } from '../support/createPhone';
import { advanceTimers, renderApp } from '../support/renderApp';

async function chooseOption(name: string) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

async function openTool(name: string) {
  await renderApp(await createPhone(), '/calculators');
  await chooseOption(name);
}

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

async function followLoanLink(principal: number) {
  await act(() => router.navigate('/advice'));
  await act(() => router.navigate(`/calculators?principal=${principal}`));
  await advanceTimers();
}

function setKeyboardVisible(isVisible: boolean) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector?.({ ...KeyboardController.state(), isVisible }));
}

afterEach(() => setKeyboardVisible(false));

describe('loan', () => {
  test('acceptance check 10: 200,000 at 3% over 240 months costs 1,109.20 a month', async () => {
    await openTool('Loan');
    await fillFields({ 'Amount borrowed': '', 'Annual rate': '', Duration: '' });

    await fillFields({ 'Amount borrowed': '200,000', 'Annual rate': '3', Duration: '240' });

    expect(screen.getByText('€1,109.20')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['Amount borrowed', '', 'Enter an amount'],
    ['Annual rate', '-1', 'Enter 0 or more'],
    ['Duration', '0', 'Enter 1 or more'],
  ])('shows an error and no result when %s is "%s"', async (label, text, expectedError) => {
    await openTool('Loan');

    await fillFields({ [label]: text });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.queryAllByText(/€\d/)).toEqual([]);
  });

  test('adds insurance to the payment', async () => {
    await openTool('Loan');

    await fillFields({ 'Borrower insurance (optional)': '0,3' });

    expect(screen.getByText('€1,159.20')).toBeOnTheScreen();
  });

  test('lists each year of the term chosen with a chip', async () => {
    await openTool('Loan');

    await chooseOption('10 years');

    expect(screen.getAllByLabelText(/^Year \d+: capital/)).toHaveLength(10);
  });

  test('describes the chart in text', async () => {
    await openTool('Loan');

    expect(
      screen.getByRole('img', {
        name: /^In year 1 you pay €7,412 of capital and €5,899 of interest\. In year 20/,
      }),
    ).toBeOnTheScreen();
  });

  test('pins a second copy of the result while the keyboard is open', async () => {
    await openTool('Loan');
    setKeyboardVisible(true);

    await fillFields({ 'Annual rate': '0' });

    expect(screen.getAllByText('€833.33')).toHaveLength(2);
  });

  test('keeps a typed value and its error across a change of tool', async () => {
    await openTool('Loan');
    await fillFields({ Duration: '601' });

    await chooseOption('Fees');
    await chooseOption('Loan');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 600 or less');
  });

  test('rewrites the example values when the language changes', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/calculators');

    await act(() => phone.stores.device.updateState({ locale: 'fr' }));

    expect(screen.getByLabelText('Montant emprunté')).toHaveDisplayValue(/^200\s000$/);
  });
});

describe('a link with a principal', () => {
  test('opens the loan tool in euros, whatever the phone’s currency', async () => {
    await renderApp(await createPhone({ currencyCode: 'GBP' }), '/calculators?principal=100000');

    expect(screen.getByText('€554.60')).toBeOnTheScreen();
  });

  test('applies again when the tab is already mounted on another tool', async () => {
    await renderApp(await createPhone(), '/calculators?principal=100000');
    await fillFields({ 'Amount borrowed': '5' });
    await chooseOption('Yield');

    await followLoanLink(100_000);

    expect(screen.getByLabelText('Amount borrowed')).toHaveDisplayValue('100,000');
  });
});

describe('capacity', () => {
  test('turns the maximum payment into a principal', async () => {
    await openTool('Capacity');

    await fillFields({ 'Monthly debts': '400', 'Annual rate': '5', Duration: '60' });

    expect(screen.getByText('Maximum payment €1,000')).toBeOnTheScreen();
    expect(screen.getByText('€52,991')).toBeOnTheScreen();
  });

  test('says when debts use up the 35%', async () => {
    await openTool('Capacity');

    await fillFields({ 'Monthly income': '3000', 'Monthly debts': '1050' });

    expect(screen.getByText('Your debts already use up 35% of your income')).toBeOnTheScreen();
  });
});

describe('yield', () => {
  test('takes an annual rent', async () => {
    await openTool('Yield');

    await chooseOption('Per year');
    await fillFields({ 'Rent without charges': '9000' });

    expect(screen.getByText('5%')).toBeOnTheScreen();
  });

  test.each([
    ['2160', 'Net yield 4%'],
    ['10000', 'Yearly loss €640'],
  ])('with yearly costs of %s shows "%s"', async (annualCosts, expectedText) => {
    await openTool('Yield');

    await fillFields({ 'Yearly costs (optional)': annualCosts });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('fees', () => {
  test('shows a total that is the sum of the displayed items', async () => {
    await openTool('Fees');

    await fillFields({ 'Purchase price': '200020' });

    // 12,638.26 + 200.02 + 2,394.49 + 1,200.00; the unrounded items make 16,432.78.
    expect(screen.getByText('€16,432.77')).toBeOnTheScreen();
  });

  test.each([
    ['Existing home', '€16,431'],
    ['4.5%', '€15,408'],
    ['New home', '€4,953'],
  ])('estimates €200,000 with "%s" at %s', async (option, expectedTotal) => {
    await openTool('Fees');

    await fillFields({ 'Purchase price': '200k' });
    await chooseOption(option);

    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });
});
