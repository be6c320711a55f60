import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  MAX_CRITERIA_PER_SEARCH,
  MAX_OWNED_SEARCHES,
  MAX_PHOTOS_PER_VISIT,
  MAX_VISITS_PER_SEARCH,
} from '@property-visit-notes/domain';
import type { ErrorCode } from '@property-visit-notes/protocol';

import type { PendingRecordType } from '../../database/localRecords';
import type { RejectedChange } from '../../stores/RejectionStore';

const OPERATION_LABELS = {
  search: { create: msg`Search created`, update: msg`Search edited`, delete: msg`Search deleted` },
  criterion: {
    create: msg`Criterion added`,
    update: msg`Criterion edited`,
    delete: msg`Criterion deleted`,
  },
  visit: { create: msg`Visit added`, update: msg`Visit edited`, delete: msg`Visit deleted` },
};

const LIMIT_REASONS: Partial<Record<PendingRecordType, MessageDescriptor>> = {
  search: msg`An account holds at most ${MAX_OWNED_SEARCHES} searches. Delete one, then retry.`,
  criterion: msg`A search holds at most ${MAX_CRITERIA_PER_SEARCH} criteria. Delete one, then retry.`,
  visit: msg`A search holds at most ${MAX_VISITS_PER_SEARCH} visits. Delete one, then retry.`,
  photo: msg`A visit holds at most ${MAX_PHOTOS_PER_VISIT} photos. Delete one, then retry.`,
};

const REASONS_BY_CODE: Partial<Record<ErrorCode, MessageDescriptor>> = {
  permission_denied: msg`You are not allowed to make this change. Ask the owner of the search.`,
  not_found: msg`The server can’t find what this change applies to.`,
  validation_failed: msg`The server did not accept one of the values. Edit it, or update the app.`,
  payload_too_large: msg`This change is too large to send.`,
};

export function getChangeLabel({ recordType, operation }: RejectedChange): MessageDescriptor {
  switch (recordType) {
    case 'photo':
      return operation === 'delete' ? msg`Photo deleted` : msg`Photo added`;
    case 'priority':
      return msg`Priority changed`;
    case 'ratings':
      return msg`Ratings changed`;
    case 'checklist':
      return msg`Checklist edited`;
    case 'textConflict':
      return msg`Version of a text dismissed`;
    default:
      return OPERATION_LABELS[recordType][operation];
  }
}

export function getRejectionReason({
  recordType,
  rejectionCode,
}: RejectedChange): MessageDescriptor {
  const reason =
    rejectionCode === 'limit_exceeded' ? LIMIT_REASONS[recordType] : REASONS_BY_CODE[rejectionCode];
  return reason ?? msg`The server did not accept this change.`;
}
