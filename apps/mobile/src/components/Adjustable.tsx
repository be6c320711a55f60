import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  label: string;
  valueText: string;
  onStep: (step: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Presents its children to screen readers as one control that a swipe up or down adjusts. */
export function Adjustable({
  label,
  valueText,
  onStep,
  style,
  children,
}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={style}
    >
      {children}
    </View>
  );
}
