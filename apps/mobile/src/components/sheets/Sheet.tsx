import { invariant, noop } from 'es-toolkit';
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { ToastOutlet } from '../ToastProvider';
import { useRetainedValue } from '../useRetainedValue';
import { ScrollToViewContext } from '../useScrollToView';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { CLOSE_DURATION_MS, SheetPanel } from './SheetPanel';

type CloseSheet = (actionAfterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

/**
 * Returns a function that closes the enclosing sheet and runs `actionAfterClose` once it is gone:
 * iOS cannot present a picker, a share sheet or another modal over one that is closing.
 */
export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  invariant(closeSheet, 'useCloseSheet requires an enclosing Sheet');
  return closeSheet;
}

export interface SheetProps extends SheetHeaderProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Keep it mounted and toggle `isOpen`. Its children are mounted anew each time it opens. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  // While closing, the sheet keeps the content that it had when it was last open.
  const { title, description, icon, tone, children } =
    useRetainedValue(isOpen ? props : undefined) ?? props;
  const [isPresented, setIsPresented] = useState(false);
  const pendingActionRef = useRef<() => void>(undefined);

  const closeSheet: CloseSheet = (actionAfterClose) => {
    if (!isOpen) return;
    pendingActionRef.current = actionAfterClose;
    onClose();
  };

  const runPendingAction = useCallback((): void => {
    const pendingAction = pendingActionRef.current;
    pendingActionRef.current = undefined;
    pendingAction?.();
  }, []);

  useEffect(() => {
    if (!isOpen) return;
    pendingActionRef.current = undefined;
    Keyboard.dismiss();
    return (): void => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !isPresented) return;
    const timeoutId = setTimeout(() => {
      setIsPresented(false);
      // Only iOS calls onDismiss.
      if (Platform.OS !== 'ios') runPendingAction();
    }, CLOSE_DURATION_MS);
    return (): void => clearTimeout(timeoutId);
  }, [isOpen, isPresented, runPendingAction]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen || isPresented}
      onShow={() => setIsPresented(true)}
      onRequestClose={() => closeSheet()}
      onDismiss={runPendingAction}
    >
      {/* Android opens no keyboard for a field that takes the focus before its window is shown. */}
      {isPresented && (
        <CloseSheetContext value={closeSheet}>
          <SheetPanel isOpen={isOpen} onClose={() => closeSheet()}>
            <SheetHeader title={title} description={description} icon={icon} tone={tone} />
            <ScrollToViewContext value={noop}>{children}</ScrollToViewContext>
          </SheetPanel>
          <ToastOutlet />
        </CloseSheetContext>
      )}
    </Modal>
  );
}
