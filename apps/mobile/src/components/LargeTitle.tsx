import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  /** Compact buttons. They move below the title when they do not fit beside it. */
  children?: ReactNode;
}

export function LargeTitle({ title, children }: LargeTitleProps): ReactNode {
  return (
    <Row style={styles.container}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {children ? <Row style={styles.actions}>{children}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexShrink: 1, flexWrap: 'wrap' },
});
