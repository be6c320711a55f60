import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components';
import { SPACING } from '../../theme';

/** The heading above a group of cards. */
export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });
