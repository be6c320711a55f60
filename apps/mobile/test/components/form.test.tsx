import { searchFormSchema } from '@property-visit-notes/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Screen, useSchemaForm } from '../../src/components';
import { advanceTimers } from '../support/renderApp';
import { pressButton, renderControl } from '../support/renderControl';

beforeEach(() => jest.useFakeTimers());

describe('a form', () => {
  function SearchForm({ onSubmit }: { onSubmit: () => boolean }) {
    const form = useSchemaForm({
      schema: searchFormSchema.pick({ budget: true, targetArea: true }),
      defaultValues: { budget: '', targetArea: '' },
      onSubmit,
    });
    return (
      <Screen
        bottomBar={
          <form.AppForm>
            <form.SubmitButton label="Save" />
          </form.AppForm>
        }
      >
        <form.AppField name="targetArea">
          {(field) => <field.NumberField label="Area" quantityType="area" />}
        </form.AppField>
        <form.AppField name="budget">
          {(field) => <field.NumberField label="Budget" quantityType="amount" />}
        </form.AppField>
      </Screen>
    );
  }

  async function submitForm({ area = '48,5', budget = '245 000', isSaved = true } = {}) {
    const onSubmit = jest.fn(() => isSaved);
    await renderControl(<SearchForm onSubmit={onSubmit} />);
    await fireEvent.changeText(screen.getByLabelText('Budget'), budget);
    await fireEvent.changeText(screen.getByLabelText('Area'), area);
    await pressSave();
    return onSubmit;
  }

  async function pressSave() {
    await pressButton('Save');
    await advanceTimers(50);
  }

  test('submits the parsed values', async () => {
    const onSubmit = await submitForm();

    expect(onSubmit).toHaveBeenCalledWith({ budget: 245_000, targetArea: 48.5 });
  });

  test('shows an error and submits nothing when a value is invalid', async () => {
    const onSubmit = await submitForm({ area: '0' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an area above 0');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('focuses the topmost invalid field at each failed submit', async () => {
    const focus = jest.mocked(TextInput.prototype.focus).mockClear();

    await submitForm({ area: '0', budget: '0' });
    await pressSave();

    expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Area', 'Area']);
  });

  test('removes an error as soon as the value is corrected', async () => {
    await submitForm({ area: '0' });

    await fireEvent.changeText(screen.getByLabelText('Area'), '60');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const onSubmit = await submitForm();

    await pressSave();

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('submits the same values again after a failed save', async () => {
    const onSubmit = await submitForm({ isSaved: false });

    await pressSave();

    expect(onSubmit).toHaveBeenCalledTimes(2);
  });
});
