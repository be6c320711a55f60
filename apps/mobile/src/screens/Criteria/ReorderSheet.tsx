import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { Divider, IconButton, Row, Sheet, SheetButton, Text } from '../../components';
import { useSave } from '../../hooks/useSave';
import type { SearchStore } from '../../stores/SearchStore';
import { SPACING } from '../../theme';

interface ReorderSheetProps {
  search: SearchStore;
  isOpen: boolean;
  onClose: () => void;
}

export const ReorderSheet = observer(function ReorderSheet({
  search,
  ...sheetProps
}: ReorderSheetProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const { criteria } = search;

  return (
    <Sheet
      {...sheetProps}
      title={t`Order of the criteria`}
      description={search.members.isShared ? t`Every member sees this order.` : undefined}
    >
      <View>
        {criteria.all.map(({ id, name }, index) => (
          <Animated.View key={id} layout={LinearTransition}>
            <Divider />
            <Row gap="xs" style={styles.row}>
              <Text weight="medium" style={styles.name}>
                {name}
              </Text>
              <IconButton
                icon={ChevronUp}
                color="primary"
                label={t`Move ${name} up`}
                isDisabled={index === 0}
                onPress={() => save(() => criteria.moveCriterion(id, index - 1))}
              />
              <IconButton
                icon={ChevronDown}
                color="primary"
                label={t`Move ${name} down`}
                isDisabled={index === criteria.all.length - 1}
                onPress={() => save(() => criteria.moveCriterion(id, index + 1))}
              />
            </Row>
          </Animated.View>
        ))}
      </View>
      <SheetButton label={t`Done`} />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  name: { flex: 1 },
});
