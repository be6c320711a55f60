import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact, uniq } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { OptionSheet, SelectField } from '../../components';
import { useServices } from '../../hooks/useServices';

// Hermes has no Intl.DisplayNames.
const CURRENCY_NAMES: Record<string, MessageDescriptor> = {
  EUR: msg`Euro`,
  GBP: msg`Pound sterling`,
  CHF: msg`Swiss franc`,
  USD: msg`US dollar`,
  CAD: msg`Canadian dollar`,
  AUD: msg`Australian dollar`,
  NZD: msg`New Zealand dollar`,
  SGD: msg`Singapore dollar`,
  MAD: msg`Moroccan dirham`,
  AED: msg`UAE dirham`,
  DZD: msg`Algerian dinar`,
  TND: msg`Tunisian dinar`,
  XOF: msg`West African CFA franc`,
  XAF: msg`Central African CFA franc`,
  XPF: msg`CFP franc`,
  INR: msg`Indian rupee`,
  MUR: msg`Mauritian rupee`,
  ZAR: msg`South African rand`,
};

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
}

/** Offers the region's currency and the search's own first, even when they have no name here. */
export function CurrencyField({ value, onChange }: CurrencyFieldProps): ReactNode {
  const { t } = useLingui();
  const { deviceLocale } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [currencies] = useState(() =>
    uniq(compact([deviceLocale.getCurrencyCode(), value, ...Object.keys(CURRENCY_NAMES)])),
  );

  function describeCurrency(currency: string): string {
    const name = CURRENCY_NAMES[currency];
    return name ? `${t(name)} (${currency})` : currency;
  }

  return (
    <>
      <SelectField
        label={t`Currency`}
        valueText={describeCurrency(value)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t`Currency`}
        description={t`It applies to every amount in this search. Nothing is converted.`}
        options={currencies.map((currency) => ({
          value: currency,
          label: describeCurrency(currency),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
