import { invariant, noop } from 'es-toolkit';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { announceMessage } from './announcements';
import { Toast } from './Toast';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;

type ShowToast = (message: string) => void;

interface OutletState {
  message: string | undefined;
  setOutletCount: Dispatch<SetStateAction<number>>;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const OutletContext = createContext<OutletState>({ message: undefined, setOutletCount: noop });

export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  invariant(showToast, 'useToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const [outletCount, setOutletCount] = useState(0);

  const showToast = useCallback((message: string): void => {
    setToast({ message });
    announceMessage(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return (): void => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <OutletContext value={{ message: toast?.message, setOutletCount }}>{children}</OutletContext>
      {toast && outletCount === 0 && (
        <WindowOverlay>
          <Toast message={toast.message} />
        </WindowOverlay>
      )}
    </ShowToastContext>
  );
}

/** Shows the toast in place of the provider. A `Modal` needs one: on Android it is its own window. */
export function ToastOutlet(): ReactNode {
  const { message, setOutletCount } = use(OutletContext);

  useEffect(() => {
    setOutletCount((count) => count + 1);
    return (): void => setOutletCount((count) => count - 1);
  }, [setOutletCount]);

  return message === undefined ? null : <Toast message={message} />;
}

/** iOS presents modal screens above the root view; Android draws them inside it. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}
