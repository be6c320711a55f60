import { useLingui } from '@lingui/react/macro';
import type { EnergyClass } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ENERGY_CLASS_COLORS } from '../theme';
import { Text } from './Text';

const SIZE = { width: 34, height: 24 };
const ARROW_PATH =
  'M5 0h17.5a4 4 0 0 1 3.2 1.6l7 9.2a2 2 0 0 1 0 2.4l-7 9.2a4 4 0 0 1-3.2 1.6H5a5 5 0 0 1-5-5V5a5 5 0 0 1 5-5Z';

export function EnergyClassBadge({ energyClass }: { energyClass: EnergyClass }): ReactNode {
  const { t } = useLingui();
  const { background, foreground } = ENERGY_CLASS_COLORS[energyClass];
  return (
    <View accessible role="img" aria-label={t`Energy class ${energyClass}`} style={SIZE}>
      <Svg {...SIZE}>
        <Path d={ARROW_PATH} fill={background} />
      </Svg>
      <Text
        weight="semibold"
        align="center"
        allowFontScaling={false}
        style={[styles.letter, { color: foreground }]}
      >
        {energyClass}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { position: 'absolute', width: 28, lineHeight: SIZE.height },
});
