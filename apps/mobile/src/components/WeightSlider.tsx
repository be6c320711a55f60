import { useLingui } from '@lingui/react/macro';
import { MAX_WEIGHT } from '@property-visit-notes/domain';
import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { getWeightLabel } from '../i18n/labels';
import { MIN_TOUCH_SIZE, useTheme } from '../theme';
import { Adjustable } from './Adjustable';

const THUMB_SIZE = 24;

interface WeightSliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  /** Called at each step of a drag. */
  onChange: (value: number) => void;
}

export function WeightSlider({ label, value, onChange }: WeightSliderProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useLingui();
  // iOS keeps the system's white thumb; Material's takes the track's colour.
  const thumbProps =
    Platform.OS === 'ios' ? {} : { thumbTintColor: colors.primary, thumbSize: THUMB_SIZE };

  function changeValue(newValue: number): void {
    if (newValue === value) return;
    void selectionAsync();
    onChange(newValue);
  }

  return (
    <Adjustable
      label={label}
      valueText={`${value}, ${t(getWeightLabel(value))}`}
      onStep={(step) => changeValue(clamp(value + step, 0, MAX_WEIGHT))}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          maximumValue={MAX_WEIGHT}
          value={value}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.primary}
          // Android tints a track that is already translucent.
          maximumTrackTintColor={Platform.OS === 'android' ? colors.outline : colors.border}
          style={styles.slider}
          {...thumbProps}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
