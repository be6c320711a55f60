import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { SheetButton } from './SheetButton';

interface ConfirmSheetProps extends Omit<SheetProps, 'children' | 'tone'> {
  confirmLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  /** Details shown above the buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet tone="error" {...sheetProps}>
      {children}
      <SheetButton variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <SheetButton variant="outline" label={t`Cancel`} />
    </Sheet>
  );
}
