import { useLingui } from '@lingui/react/macro';
import { ENERGY_CLASSES, type EnergyClass } from '@property-visit-notes/domain';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, Text, Touchable } from '../../components';
import { ENERGY_CLASS_COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../theme';

const TRACK_PADDING = 3;
/** Each group takes its own line when seven touch targets do not fit the screen's width. */
const CLASS_GROUPS = chunk(ENERGY_CLASSES, 4);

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
      <View role="radiogroup" aria-label={t`Energy class`} style={styles.track}>
        {CLASS_GROUPS.map((group) => (
          <View
            key={group[0]}
            style={[
              styles.group,
              { flexGrow: group.length, flexBasis: group.length * MIN_TOUCH_SIZE },
            ]}
          >
            {group.map((energyClass) => (
              <EnergyClassChoice
                key={energyClass}
                energyClass={energyClass}
                isSelected={energyClass === value}
                onPress={() => onChange(energyClass === value ? null : energyClass)}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

interface EnergyClassChoiceProps {
  energyClass: EnergyClass;
  isSelected: boolean;
  onPress: () => void;
}

function EnergyClassChoice({
  energyClass,
  isSelected,
  onPress,
}: EnergyClassChoiceProps): ReactNode {
  const { t } = useLingui();
  const { background, foreground } = ENERGY_CLASS_COLORS[energyClass];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t`Energy class ${energyClass}`}
      onPress={onPress}
      style={[styles.choice, isSelected && { backgroundColor: background }]}
    >
      <Text variant="control" weight="semibold" style={isSelected && { color: foreground }}>
        {energyClass}
      </Text>
      {!isSelected && <View style={[styles.swatch, { backgroundColor: background }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING },
  group: { flexDirection: 'row' },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.input - TRACK_PADDING,
  },
  swatch: { width: 22, height: 5, borderRadius: RADIUS.pill },
});
