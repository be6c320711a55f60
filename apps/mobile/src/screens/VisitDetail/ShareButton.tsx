import { useLingui } from '@lingui/react/macro';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { IconButton, MenuItem, MenuSheet } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { buildFileName } from '../../reports/buildFileName';
import { buildReportHtml } from '../../reports/buildReportHtml';
import { buildVisitText } from '../../reports/buildVisitText';
import { loadReportPhotos } from '../../reports/loadReportPhotos';
import { getActionLabels } from './getActionLabels';
import type { ScoredVisitProps } from './VisitProps';

export function ShareButton({ search, visit, profile }: ScoredVisitProps): ReactNode {
  const { t, i18n } = useLingui();
  const { shareSheet, photoFiles } = useServices();
  const photoTransfers = useStores().sync.photos;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const shareText = useAsyncAction(() =>
    shareSheet.shareText(buildVisitText(search, visit, profile, i18n)),
  );
  const shareReport = useAsyncAction(async (signal) => {
    const photos = await loadReportPhotos(search, visit, { photoFiles, photoTransfers }, signal);
    if (signal.aborted) return;
    const fileName = buildFileName(`${t`Visit`} - ${visit.addressLabel}`, 'pdf');
    await shareSheet.sharePdf(fileName, buildReportHtml(search, visit, photos, i18n));
  });

  return (
    <>
      <IconButton
        variant="overPhoto"
        icon={Share}
        label={t`Share`}
        isLoading={shareReport.isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t(getActionLabels(search.record.goal).share)}
        description={t`The contact’s details and your budget are left out.`}
      >
        <MenuItem
          icon={MessageSquareText}
          label={t`Share as text`}
          description={t`Facts, score, pros and cons`}
          onPress={shareText.run}
        />
        <MenuItem
          icon={FileText}
          label={t`Share a PDF report`}
          description={t`With the photos, everyone’s ratings and the notes`}
          onPress={shareReport.run}
        />
      </MenuSheet>
    </>
  );
}
