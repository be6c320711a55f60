import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../Button';
import { useCloseSheet } from './Sheet';

interface SheetButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Runs after the sheet has closed. */
  onPress?: () => void;
}

/** A button that closes its sheet. */
export function SheetButton({ onPress, ...buttonProps }: SheetButtonProps): ReactNode {
  const closeSheet = useCloseSheet();
  return <Button {...buttonProps} onPress={() => closeSheet(onPress)} />;
}
