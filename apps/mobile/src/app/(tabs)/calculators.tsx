import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CalculatorsScreen } from '../../screens/Calculators/CalculatorsScreen';

export default function CalculatorsRoute(): ReactNode {
  // A parameter that a link repeats arrives as an array.
  const { principal } = useLocalSearchParams<{ principal?: string | string[] }>();
  return <CalculatorsScreen principal={Array.isArray(principal) ? principal[0] : principal} />;
}
