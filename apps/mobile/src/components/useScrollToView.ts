import { noop } from 'es-toolkit';
import { type ComponentRef, createContext, use } from 'react';
import type { View } from 'react-native';

export type ViewInstance = ComponentRef<typeof View>;
type ScrollToView = (view: ViewInstance | null) => void;

export const ScrollToViewContext = createContext<ScrollToView>(noop);

/** Returns a function that scrolls the enclosing `Screen` until `view` is at its top. */
export function useScrollToView(): ScrollToView {
  return use(ScrollToViewContext);
}
