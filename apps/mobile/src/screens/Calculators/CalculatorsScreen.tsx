import { useLingui } from '@lingui/react/macro';
import { parseNumber } from '@property-visit-notes/domain';
import { round } from 'es-toolkit';
import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LargeTitle, type Option, Screen, SegmentedControl } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { CapacityTool } from './CapacityTool';
import { describeResult } from './describeResult';
import { FeesTool } from './FeesTool';
import { LoanTool } from './LoanTool';
import { CompactResultCard, ResultCard } from './ResultCard';
import { type ToolName, useCalculators } from './useCalculators';
import { YieldTool } from './YieldTool';

/** In a shorter window, at the default text size, the result card scrolls away from its fields. */
const MIN_UNPINNED_WINDOW_HEIGHT = 560;

interface CalculatorsScreenProps {
  /** An amount in euros with which to open the loan tool. */
  principal?: string;
}

export function CalculatorsScreen({ principal }: CalculatorsScreenProps): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  const router = useRouter();
  const [toolName, setToolName] = useState<ToolName>('loan');
  const [loanLinkCount, setLoanLinkCount] = useState(0);
  const calculators = useCalculators({ isLoanInEuros: loanLinkCount > 0 });
  const isResultPinned = useIsResultPinned();
  const { form: loanForm, input: loan } = calculators.loan;

  useFocusEffect(
    useCallback(() => {
      if (principal === undefined) return;
      const amount = parseNumber(principal, 'amount');
      loanForm.setFieldValue(
        'principal',
        formatters.formatEditableNumber(amount && round(amount, 2), 'amount'),
      );
      setToolName('loan');
      setLoanLinkCount((count) => count + 1);
      // Clearing the parameter lets a second link with the same amount apply again.
      router.setParams({ principal: undefined });
    }, [formatters, loanForm, principal, router]),
  );

  const toolOptions: Option<ToolName>[] = [
    { value: 'loan', label: t`Loan` },
    { value: 'capacity', label: t`Capacity` },
    { value: 'yield', label: t`Yield` },
    { value: 'fees', label: t({ message: 'Fees', context: 'calculator' }) },
  ];
  const resultLabel = {
    loan: loan?.insuranceRatePercent ? t`Monthly, with insurance` : t`Monthly payment`,
    capacity: t`You could borrow`,
    yield: t`Gross yield`,
    fees: t`Estimated fees`,
  }[toolName];
  const result = describeResult(toolName, calculators, formatters);

  return (
    <Screen
      // The key resets the scroll position at each link.
      key={loanLinkCount}
      hasTopInset
      bottomBar={isResultPinned && <CompactResultCard label={resultLabel} result={result} />}
    >
      <LargeTitle title={t`Calculators`} />
      <SegmentedControl
        label={t`Calculator`}
        options={toolOptions}
        value={toolName}
        onChange={setToolName}
      />
      <ResultCard label={resultLabel} result={result} />
      {toolName === 'loan' && <LoanTool {...calculators.loan} />}
      {toolName === 'capacity' && <CapacityTool {...calculators.capacity} />}
      {toolName === 'yield' && <YieldTool {...calculators.yield} />}
      {toolName === 'fees' && <FeesTool {...calculators.fees} />}
    </Screen>
  );
}

function useIsResultPinned(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible || height < MIN_UNPINNED_WINDOW_HEIGHT * fontScale;
}
