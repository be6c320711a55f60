import { useLingui } from '@lingui/react/macro';
import { ENERGY_CLASSES, type EnergyClass } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, Text, Touchable } from '../../components';
import { ENERGY_CLASS_COLORS, RADIUS } from '../../theme';

const TRACK_PADDING = 3;

interface EnergyClassFieldProps {
  value: EnergyClass | null;
  onChange: (value: EnergyClass | null) => void;
  isFromListing: boolean;
}

/** Tapping the chosen class again clears it. */
export function EnergyClassField({
  value,
  onChange,
  isFromListing,
}: EnergyClassFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <Field label={t`Energy class`} isFromListing={isFromListing}>
      <View role="radiogroup" style={styles.track}>
        {ENERGY_CLASSES.map((energyClass) => {
          const { background, foreground } = ENERGY_CLASS_COLORS[energyClass];
          const isSelected = energyClass === value;
          return (
            <Touchable
              key={energyClass}
              role="radio"
              aria-checked={isSelected}
              aria-label={t`Energy class ${energyClass}`}
              onPress={() => onChange(isSelected ? null : energyClass)}
              style={[styles.choice, isSelected && { backgroundColor: background }]}
            >
              <Text variant="control" weight="semibold" style={isSelected && { color: foreground }}>
                {energyClass}
              </Text>
              {!isSelected && <View style={[styles.swatch, { backgroundColor: background }]} />}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', padding: TRACK_PADDING },
  // Seven targets of the minimum width do not fit a 320 pt screen.
  choice: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  swatch: { width: 22, height: 5, borderRadius: RADIUS.pill },
});
