import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  computeDraftProgress,
  createVisitScorer,
  type RequiredVisitField,
} from '@property-visit-notes/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Text } from '../../components';
import type { VisitDraft } from '../../database/localRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';
import { VisitPhoto } from '../shared/VisitPhoto';
import { CompactCard, THUMBNAIL_STYLE } from './CompactCard';

const FIELD_LABELS: Record<RequiredVisitField, MessageDescriptor> = {
  addressLabel: msg({ message: 'address', context: 'missing field' }),
  price: msg({ message: 'price', context: 'missing field' }),
  areaM2: msg({ message: 'area', context: 'missing field' }),
  floor: msg({ message: 'floor', context: 'missing field' }),
  rooms: msg({ message: 'rooms', context: 'missing field' }),
};
const RENTAL_FIELD_LABELS = {
  ...FIELD_LABELS,
  price: msg({ message: 'rent', context: 'missing field' }),
};

/** Its own observer, because the editor saves a draft at each keystroke while the list is mounted. */
export const DraftRows = observer(function DraftRows({
  search,
}: {
  search: SearchStore;
}): ReactNode {
  return search.drafts.all.map((draft) => (
    <DraftRow key={draft.visitId} search={search} draft={draft} />
  ));
});

interface DraftRowProps {
  search: SearchStore;
  draft: VisitDraft;
}

const DraftRow = observer(function DraftRow({ search, draft }: DraftRowProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const progressText = useProgressText(draft);
  const { visitId, isNewVisit, values } = draft;
  const photos = search.drafts.listDraftPhotos(draft);
  const coverPhoto = photos.find(({ id }) => id === values.coverPhotoId) ?? photos[0];
  const scoreRatings = createVisitScorer(search.ownProfile.weights);
  const editorPath = isNewVisit ? `new?draftId=${visitId}` : `${visitId}/edit`;

  return (
    <CompactCard
      thumbnail={
        <VisitPhoto photo={coverPhoto} placeholderIcon={PencilLine} style={THUMBNAIL_STYLE} />
      }
      visitScore={scoreRatings(search.drafts.getDraftRatings(draft))}
      onPress={() => navigation.push(`/searches/${search.id}/visits/${editorPath}`)}
    >
      <Text variant="small" weight="semibold" color="warning">
        {isNewVisit ? t`Draft` : t`Unsaved changes`}
      </Text>
      <Text weight="semibold" numberOfLines={1}>
        {values.addressLabel.trim() || t`No address yet`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {progressText}
      </Text>
    </CompactCard>
  );
});

function useProgressText({ values }: VisitDraft): string {
  const { t } = useLingui();
  const { formatList } = useFormatters();
  const { missingFields, isValid } = computeDraftProgress(values, useNow());
  if (isValid) return t`Ready to save`;
  if (missingFields.length === 0) return t`A value needs correcting`;

  const labels = values.listingType === 'rent' ? RENTAL_FIELD_LABELS : FIELD_LABELS;
  const fieldNames = formatList(missingFields.map((field) => t(labels[field])));
  return t`Missing: ${fieldNames}`;
}
