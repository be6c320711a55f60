import { useLingui } from '@lingui/react/macro';
import { useSelector } from '@tanstack/react-form';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';

import { Columns, SelectField } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/formatters';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import type { VisitForm } from './VisitForm';

export function DateTimeFields({ form }: { form: VisitForm }): ReactNode {
  const { t } = useLingui();
  const { DateTimePicker } = useServices();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const nowMs = useNow();
  const visitedAt = useSelector(form.store, ({ values }) => values.visitedAt);
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);

  return (
    <>
      <Columns>
        <form.AppField name="visitedAt">
          {(field) => (
            <field.SelectField
              label={t`Date`}
              icon={Calendar}
              valueText={formatWeekdayDate(visitedAt, nowMs)}
              onPress={() => setPickerMode('date')}
            />
          )}
        </form.AppField>
        <SelectField
          label={t`Time`}
          icon={Clock}
          valueText={formatTime(visitedAt)}
          onPress={() => setPickerMode('time')}
        />
      </Columns>
      <DateTimePicker
        isOpen={pickerMode !== null}
        mode={pickerMode ?? 'date'}
        title={pickerMode === 'time' ? t`Time of the visit` : t`Date of the visit`}
        value={new Date(visitedAt)}
        onChange={(date) => form.setFieldValue('visitedAt', date.toISOString())}
        onClose={() => setPickerMode(null)}
      />
    </>
  );
}
