import { useLingui } from '@lingui/react/macro';
import { createVisitFormSchema, type VisitFields } from '@property-visit-notes/domain';
import { untracked } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Screen, useSchemaForm, useToast, type ViewInstance } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';
import { ScreenHeader } from '../shared/ScreenHeader';
import { CloseEditorSheet } from './CloseEditorSheet';
import { DateTimeFields } from './DateTimeFields';
import { EditorNotices, VISIT_LIMIT_MESSAGE } from './EditorNotices';
import type { EditorSession } from './EditorSession';
import { FactFields } from './FactFields';
import { ListingFillButton } from './ListingFillButton';
import { MoreDetails } from './MoreDetails';
import { NoteFields } from './NoteFields';
import { PhotoStrip } from './PhotoStrip';
import { RateButton, RatingSection } from './RatingSection';

export const VisitEditor = observer(function VisitEditor({
  session,
}: {
  session: EditorSession;
}): ReactNode {
  const { t } = useLingui();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const save = useSave();
  const showToast = useToast();
  const ratingSectionRef = useRef<ViewInstance>(null);
  const [schema] = useState(() => createVisitFormSchema(clock.getTime()));
  const [defaultValues] = useState(() => untracked(() => session.values));
  const { listingValues } = session;
  const guard = useDiscardGuard(session.hasChanges);
  const { id: searchId, goal, currency } = session.search.record;

  function saveVisit(fields: VisitFields): boolean {
    if (session.isOverVisitLimit) {
      showToast(t(VISIT_LIMIT_MESSAGE));
      return false;
    }
    if (!save(() => session.submitDraft(fields))) return false;
    guard.disableGuard();
    navigation.dismissTo(`/searches/${searchId}/visits/${session.visitId}`);
    return true;
  }

  const form = useSchemaForm({ schema, defaultValues, onSubmit: saveVisit });

  // The form's change listener would miss the values whose field is not mounted.
  useEffect(() => {
    const subscription = form.store.subscribe(({ values }) => {
      if (values !== session.values) session.setValues(values);
    });
    return () => subscription.unsubscribe();
  }, [form, session]);

  const labels =
    goal === 'sell'
      ? { newTitle: t`New comparable home`, editTitle: t`Edit comparable home`, save: t`Save` }
      : { newTitle: t`New visit`, editTitle: t`Edit visit`, save: t`Save visit` };

  return (
    <Screen
      bottomBar={
        <Row>
          <RateButton session={session} sectionRef={ratingSectionRef} />
          <form.AppForm>
            <form.SubmitButton label={labels.save} style={styles.saveButton} />
          </form.AppForm>
        </Row>
      }
    >
      <ScreenHeader
        title={session.isNewVisit ? labels.newTitle : labels.editTitle}
        onClose={navigation.goBack}
      />
      <EditorNotices session={session} />
      <PhotoStrip session={session} form={form} />
      <ListingFillButton session={session} form={form} />
      <FactFields form={form} listingValues={listingValues} currency={currency} />
      <DateTimeFields form={form} />
      <NoteFields form={form} listingValues={listingValues} />
      <MoreDetails form={form} listingValues={listingValues} currency={currency} />
      <View ref={ratingSectionRef} collapsable={false} style={styles.ratingSection}>
        <RatingSection session={session} />
      </View>
      <CloseEditorSheet
        session={session}
        isOpen={guard.isConfirming}
        onClose={guard.cancelDiscard}
        onCloseEditor={guard.confirmDiscard}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
  ratingSection: { gap: SPACING.md, marginTop: SPACING.sm },
});
