import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Text, useAnnouncement } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { CalculatorResult, ResultPart } from './describeResult';

const NO_RESULT_TEXT = '–';
/** The longest value that fits a 320 pt screen in the display type. */
const MAX_DISPLAY_LENGTH = 11;
const BAR_HEIGHT = 10;

interface ResultCardProps {
  label: string;
  result: CalculatorResult | null;
}

/** Has the same rows with and without a result, so that the fields do not move during typing. */
export function ResultCard({ label, result }: ResultCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const valueText = formatHeadlineValue(result);

  return (
    <View accessible style={styles.card}>
      <Text variant="caption" color="onPrimary">
        {label}
      </Text>
      <View style={styles.value}>
        <Text
          variant={valueText.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {valueText}
        </Text>
      </View>
      <ProportionBar result={result} />
      {result ? (
        <Row style={styles.captions}>
          <PartCaption part={result.mainPart} />
          {result.otherPart && <PartCaption part={result.otherPart} />}
        </Row>
      ) : (
        <Text variant="caption" color="onPrimary">{t`Check the marked fields`}</Text>
      )}
    </View>
  );
}

export function CompactResultCard({ label, result }: ResultCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();

  useAnnouncement(result && `${label}, ${result.valueText}`);

  return (
    <Row accessible style={styles.compactCard}>
      <View style={styles.compactTexts}>
        <Text variant="caption" weight="semibold" color="onPrimary">
          {label}
        </Text>
        {result ? (
          <PartCaption part={result.mainPart} />
        ) : (
          <Text variant="caption" color="onPrimary">{t`Check the marked fields`}</Text>
        )}
      </View>
      <Text
        variant="title"
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.compactValue}
      >
        {formatHeadlineValue(result)}
      </Text>
    </Row>
  );
}

/** Widens the French group separator (U+202F), which is barely visible in the serif typeface. */
function formatHeadlineValue(result: CalculatorResult | null): string {
  return result?.valueText.replaceAll('\u202F', '\u00A0') ?? NO_RESULT_TEXT;
}

function ProportionBar({ result }: Pick<ResultCardProps, 'result'>): ReactNode {
  const styles = useStyles();
  const mainAmount = Math.round(result?.mainPart.amount ?? 0);
  const otherAmount = Math.round(result?.otherPart?.amount ?? 0);

  return (
    <View style={styles.bar}>
      {mainAmount > 0 && <View style={[styles.segment, { flexGrow: mainAmount }]} />}
      {otherAmount > 0 && (
        <View style={[styles.segment, styles.otherSegment, { flexGrow: otherAmount }]} />
      )}
      {mainAmount + otherAmount === 0 && <View style={[styles.segment, styles.emptySegment]} />}
    </View>
  );
}

function PartCaption({ part }: { part: ResultPart }): ReactNode {
  const { t } = useLingui();
  return (
    <Text variant="caption" color="onPrimary">
      {t(part.label)}{' '}
      <Text variant="caption" color="onPrimary" weight="semibold">
        {part.valueText}
      </Text>
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 20,
    paddingVertical: 18,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
  value: { minHeight: 58, justifyContent: 'center' },
  bar: { flexDirection: 'row', gap: 3, marginTop: SPACING.sm, marginBottom: SPACING.sm },
  segment: {
    width: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
  otherSegment: { backgroundColor: colors.accent },
  emptySegment: { flexGrow: 1, opacity: 0.25 },
  captions: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  compactCard: {
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primary,
  },
  compactTexts: { flex: 1 },
  compactValue: { maxWidth: '65%' },
}));
