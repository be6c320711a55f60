import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { LoadingState, useScrollToView, type ViewInstance } from '../../components';

/** A spinner at the end of a screen, which scrolls itself into view. */
export function ActionProgress({ label }: { label: string }): ReactNode {
  const scrollToView = useScrollToView();
  const viewRef = useRef<ViewInstance>(null);
  return (
    <View ref={viewRef} collapsable={false} onLayout={() => scrollToView(viewRef.current)}>
      <LoadingState label={label} />
    </View>
  );
}
