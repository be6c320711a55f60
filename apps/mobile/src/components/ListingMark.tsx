import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** Marks a value that was filled in from a copied listing. */
export function ListingMark(): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="xs">
      <Icon icon={ClipboardCheck} size={13} color="primary" />
      <Text variant="small" color="primary" style={styles.label}>{t`From listing`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
