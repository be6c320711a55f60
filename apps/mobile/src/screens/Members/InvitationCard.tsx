import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatInvitationCode, type Invitation } from '@property-visit-notes/domain';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Columns, Text } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { DAY_MS } from '../../i18n/dateFormatters';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { RevokeInvitationButton } from './RevokeInvitationButton';

interface InvitationCardProps {
  invitation: Invitation;
  searchTitle: string;
  onRevoked: () => void;
}

export function InvitationCard({
  invitation,
  searchTitle,
  onRevoked,
}: InvitationCardProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate, formatTime } = useFormatters();
  const { shareSheet } = useServices();
  const copyText = useCopyText();
  const nowMs = useNow();
  const { code, url, expiresAt } = invitation;
  const dayCount = Math.round((Date.parse(expiresAt) - nowMs) / DAY_MS);
  const expiryDate = formatLongDate(expiresAt);
  const expiryTime = formatTime(expiresAt);

  const message = [
    t`Join my search “${searchTitle}” to see the visits and give your own ratings:`,
    url,
    t`Invitation code: ${code}`,
    t`It is for one person, and expires on ${expiryDate}.`,
  ].join('\n');
  const shareMessage = useAsyncAction(() => shareSheet.shareText(message));

  return (
    <Card style={styles.card}>
      <Text
        selectable
        variant="largeTitle"
        weight="semibold"
        color="primary"
        align="center"
        style={styles.code}
      >
        {formatInvitationCode(code)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {dayCount > 0
          ? t`For one person · expires in ${plural(dayCount, { one: '# day', other: '# days' })}`
          : t`For one person · expires at ${expiryTime}`}
      </Text>
      <Columns minColumnWidth={132}>
        <Button icon={Share} label={t`Share`} onPress={shareMessage.run} />
        <Button
          variant="tonal"
          icon={Copy}
          label={t`Copy`}
          onPress={() => copyText(message, t`Invitation copied`)}
        />
      </Columns>
      <RevokeInvitationButton invitation={invitation} onRevoked={onRevoked} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  code: { marginVertical: SPACING.sm, letterSpacing: 3 },
});
