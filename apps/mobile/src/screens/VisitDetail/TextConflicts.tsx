import { useLingui } from '@lingui/react/macro';
import { MAX_VISIT_TEXT_LENGTH, type TextConflict } from '@property-visit-notes/domain';
import Files from 'lucide-react-native/icons/files';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';

import { Button, Card, ConfirmSheet, Icon, Row, Text, useToast } from '../../components';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import { VISIT_TEXT_LABELS } from '../../i18n/labels';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { useMemberName } from '../shared/useMemberName';
import type { VisitProps } from './VisitProps';

export function TextConflicts({ search, visit }: VisitProps): ReactNode {
  const { t } = useLingui();
  const { conflicts } = useStores().sync;
  const save = useSave();
  const showToast = useToast();
  const limit = useFormatters().formatNumber(MAX_VISIT_TEXT_LENGTH);
  const [conflictIdToDismiss, setConflictIdToDismiss] = useState<string | null>(null);

  function addToText(conflictId: string): void {
    const outcome = conflicts.addConflictToText(visit, conflictId);
    showToast(
      outcome === 'tooLong'
        ? t`Together, the two texts are over ${limit} characters. Shorten yours first.`
        : t`Both versions are now in the text`,
    );
  }

  return (
    <>
      {visit.textConflicts.map((conflict) => (
        <ConflictCard
          key={conflict.id}
          search={search}
          visit={visit}
          conflict={conflict}
          onAdd={() => save(() => addToText(conflict.id))}
          onDismiss={() => setConflictIdToDismiss(conflict.id)}
        />
      ))}
      <ConfirmSheet
        isOpen={conflictIdToDismiss !== null}
        onClose={() => setConflictIdToDismiss(null)}
        icon={Files}
        title={t`Dismiss this version?`}
        description={t`Its text will be deleted for every member.`}
        confirmLabel={t`Dismiss this version`}
        onConfirm={() =>
          conflictIdToDismiss && save(() => conflicts.dismissConflict(visit, conflictIdToDismiss))
        }
      />
    </>
  );
}

interface ConflictCardProps extends VisitProps {
  conflict: TextConflict;
  onAdd: () => void;
  onDismiss: () => void;
}

const ConflictCard = observer(function ConflictCard({
  search,
  visit,
  conflict: { field, text, authorId },
  onAdd,
  onDismiss,
}: ConflictCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const memberName = useMemberName(search)(authorId);
  const fieldLabel = t(VISIT_TEXT_LABELS[field]);

  return (
    <Card style={styles.card}>
      <Row>
        <Icon icon={Files} color="warning" />
        <Text
          role="heading"
          weight="semibold"
          color="warning"
          style={styles.title}
        >{t`${fieldLabel}: two versions`}</Text>
      </Row>
      {visit[field] !== '' && (
        <>
          <Text variant="caption" color="warning">{t`Current text`}</Text>
          <Card style={styles.quote}>
            <Text>{visit[field]}</Text>
          </Card>
        </>
      )}
      <Text variant="caption" color="warning">
        {authorId === search.ownProfile.id
          ? t`You wrote this, and another edit replaced it.`
          : t`${memberName} wrote this, and another edit replaced it.`}
      </Text>
      <Card style={styles.quote}>
        <Text selectable>{text}</Text>
      </Card>
      <Row style={styles.actions}>
        <Button isCompact label={t`Add to my text`} onPress={onAdd} />
        <Button isCompact variant="outline" label={t`Dismiss`} onPress={onDismiss} />
      </Row>
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderWidth: 0, backgroundColor: colors.warningContainer },
  title: { flex: 1 },
  quote: { padding: SPACING.md, borderWidth: 0, borderRadius: RADIUS.input },
  actions: { flexWrap: 'wrap' },
}));
