import { useLingui } from '@lingui/react/macro';
import type { RankedVisit } from '@property-visit-notes/domain';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ScoreRing, Text, Touchable } from '../../components';
import { DISABLED_STYLE } from '../../components/Touchable';
import { useFormatters } from '../../i18n/formatters';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { VisitThumbnail } from '../shared/VisitThumbnail';

export const PICKER_ROW_HEIGHT = 60;

interface VisitPickerRowProps {
  search: SearchStore;
  rankedVisit: RankedVisit;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export const VisitPickerRow = observer(function VisitPickerRow({
  search,
  rankedVisit: { visit, visitScore },
  isSelected,
  isDisabled,
  onToggle,
}: VisitPickerRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const details = compact([
    formatPrice(visit, search.record.currency),
    visit.status !== 'active' && t(VISIT_STATUS_LABELS[visit.status]),
  ]);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onToggle}
      style={[styles.row, isDisabled && DISABLED_STYLE]}
    >
      <View style={[styles.box, isSelected && styles.checkedBox]}>
        {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      <VisitThumbnail search={search} visit={visit} />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {visit.addressLabel}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
      <ScoreRing
        key={visit.id}
        size="small"
        score={visitScore.score}
        isProvisional={visitScore.isProvisional}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: PICKER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.badge,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
