import type { ReactNode } from 'react';

import { AdviceScreen } from '../../screens/Advice/AdviceScreen';

export default function AdviceRoute(): ReactNode {
  return <AdviceScreen />;
}
