import { useLingui } from '@lingui/react/macro';
import type { Visit, VisitTextField } from '@property-visit-notes/domain';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, ListGroup, Row, Text } from '../../components';
import { VISIT_TEXT_LABELS } from '../../i18n/labels';
import { SPACING } from '../../theme';

const ICON_PROPS = {
  pros: { icon: CirclePlus, color: 'scoreHigh' },
  cons: { icon: CircleMinus, color: 'scoreLow' },
  notes: { icon: NotebookPen, color: 'textSecondary' },
} as const;

interface TextsCardProps {
  visit: Visit;
  fields: VisitTextField[];
}

/** Renders nothing when every one of `fields` is empty. */
export function TextsCard({ visit, fields }: TextsCardProps): ReactNode {
  const { t } = useLingui();
  const filledFields = fields.filter((field) => visit[field] !== '');
  if (filledFields.length === 0) return null;

  return (
    <ListGroup>
      {filledFields.map((field) => (
        <Row key={field} gap="md" style={styles.row}>
          <View accessible role="img" aria-label={t(VISIT_TEXT_LABELS[field])}>
            <Icon {...ICON_PROPS[field]} />
          </View>
          <Text selectable style={styles.text}>
            {visit[field]}
          </Text>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
