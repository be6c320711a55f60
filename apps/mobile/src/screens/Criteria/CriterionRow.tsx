import { useLingui } from '@lingui/react/macro';
import { type Criterion, UNSET_PRIORITY_FIELDS } from '@property-visit-notes/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, Row, Text, WeightSlider } from '../../components';
import { useSave } from '../../hooks/useSave';
import { getWeightLabel } from '../../i18n/labels';
import type { SearchStore } from '../../stores/SearchStore';
import { MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '../../theme';
import { getMustHaveLabel } from './getMustHaveLabel';

interface CriterionRowProps {
  search: SearchStore;
  criterion: Criterion;
  onOpenMenu: () => void;
}

export const CriterionRow = observer(function CriterionRow({
  search,
  criterion: { id, name },
  onOpenMenu,
}: CriterionRowProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const priority = search.priorities.getPriority(search.ownProfile.id, id);
  const { weight, minimumStars } = priority ?? UNSET_PRIORITY_FIELDS;

  return (
    <View style={styles.row}>
      <Row style={styles.heading}>
        <Row style={styles.texts}>
          <Text weight="semibold" style={styles.name}>
            {name}
          </Text>
          <View style={styles.weight}>
            {priority ? (
              <Text variant="caption" color="textSecondary">
                {`${t(getWeightLabel(weight))} · ${weight}`}
              </Text>
            ) : (
              <Badge tone="warning" label={t({ message: 'New', context: 'criterion' })} />
            )}
          </View>
        </Row>
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          label={t`Options for ${name}`}
          onPress={onOpenMenu}
        />
      </Row>
      <WeightSlider
        label={name}
        value={weight}
        onChange={(newWeight) =>
          save(() => search.priorities.setPriority(id, { weight: newWeight }))
        }
      />
      {minimumStars !== null && (
        <Badge
          tone="success"
          icon={ShieldCheck}
          label={`${t`Must-have`} · ${t(getMustHaveLabel(minimumStars))}`}
          style={styles.mustHave}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  // The menu button's touch target is larger than its icon.
  heading: {
    alignItems: 'flex-start',
    gap: 0,
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  texts: {
    flex: 1,
    flexWrap: 'wrap',
    rowGap: 0,
    // Aligns the name's first line with the menu button's icon.
    paddingTop: (MIN_TOUCH_SIZE - TEXT_STYLES.body.lineHeight) / 2,
    paddingBottom: SPACING.xs,
  },
  name: { maxWidth: '100%' },
  // As wide as the longest label, so that a drag does not change how the row wraps.
  weight: { flexGrow: 1, minWidth: 114, alignItems: 'flex-end' },
  mustHave: { alignSelf: 'flex-start', marginBottom: SPACING.md },
});
