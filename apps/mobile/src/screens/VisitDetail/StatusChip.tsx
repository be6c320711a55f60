import { useLingui } from '@lingui/react/macro';
import { isVisitEligible, VISIT_STATUSES, type VisitStatus } from '@property-visit-notes/domain';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { type ReactNode, useState } from 'react';

import { Chip, Icon, OptionSheet } from '../../components';
import { useSave } from '../../hooks/useSave';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import type { VisitProps } from './VisitProps';

const STATUS_ICONS: Record<VisitStatus, LucideIcon> = {
  active: CircleDashed,
  shortlisted: Heart,
  offered: Handshake,
  rejected: ThumbsDown,
  unavailable: Ban,
};

export function StatusChip({ search, visit }: VisitProps): ReactNode {
  const { t } = useLingui();
  const save = useSave();
  const [isOpen, setIsOpen] = useState(false);
  const statusLabel = t(VISIT_STATUS_LABELS[visit.status]);
  const options = VISIT_STATUSES.map((status) => ({
    value: status,
    label: t(VISIT_STATUS_LABELS[status]),
    description: isVisitEligible({ status }) ? undefined : t`Stays in the list, without a rank`,
    leading: <Icon icon={STATUS_ICONS[status]} color="primary" />,
  }));

  return (
    <>
      <Chip
        hasMenu
        icon={STATUS_ICONS[visit.status]}
        label={statusLabel}
        accessibilityLabel={t`Status: ${statusLabel}`}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t`Status`}
        options={options}
        value={visit.status}
        onChange={(status) => save(() => search.visits.updateVisit(visit.id, { status }))}
      />
    </>
  );
}
