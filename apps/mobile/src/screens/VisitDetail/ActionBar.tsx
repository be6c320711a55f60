import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, MenuItem, MenuSheet, Row, TileButton } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../theme';
import { PhotoAccessSheet } from '../shared/PhotoAccessSheet';
import { PhotoAdditionProgress } from '../shared/PhotoAdditionProgress';
import { usePhotoAddition } from '../shared/usePhotoAddition';
import { getActionLabels } from './getActionLabels';
import type { VisitProps } from './VisitProps';

/** At the default text size, the main button's full label wraps on a narrower screen. */
const MIN_FULL_LABEL_SCREEN_WIDTH = 360;

interface ActionBarProps extends VisitProps {
  onAddNote: () => void;
  /** Called as the rating screen opens. */
  onRate: () => void;
}

export function ActionBar({
  search,
  visit: { id: visitId, searchId },
  onAddNote,
  onRate,
}: ActionBarProps): ReactNode {
  const { t } = useLingui();
  const navigation = useAppNavigation();
  const photoAddition = usePhotoAddition({ searchId, visitId, isDraft: false });
  const [isPhotoMenuOpen, setIsPhotoMenuOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_LABEL_SCREEN_WIDTH;
  const rateLabel = t(getActionLabels(search.record.goal).rate);

  function openRating(): void {
    onRate();
    navigation.push(`/searches/${searchId}/visits/${visitId}/rate`);
  }

  return (
    <>
      <PhotoAdditionProgress photoAddition={photoAddition} />
      <Row>
        <TileButton
          icon={Camera}
          label={t`Photo`}
          isDisabled={photoAddition.isAdding}
          onPress={() => setIsPhotoMenuOpen(true)}
        />
        <TileButton
          icon={NotebookPen}
          label={t`Note`}
          onPress={onAddNote}
          style={styles.noteButton}
        />
        <Button
          icon={Star}
          label={isNarrow ? t({ message: 'Rate', context: 'give stars' }) : rateLabel}
          accessibilityLabel={rateLabel}
          onPress={openRating}
          style={styles.mainButton}
        />
      </Row>
      <MenuSheet
        isOpen={isPhotoMenuOpen}
        onClose={() => setIsPhotoMenuOpen(false)}
        title={t`Add a photo`}
      >
        <MenuItem
          icon={Camera}
          label={t`Take photo`}
          onPress={() => photoAddition.addPhotos('camera')}
        />
        <MenuItem
          icon={Images}
          label={t`Choose from gallery`}
          onPress={() => photoAddition.addPhotos('gallery')}
        />
      </MenuSheet>
      <PhotoAccessSheet photoAddition={photoAddition} />
    </>
  );
}

const styles = StyleSheet.create({
  noteButton: { paddingHorizontal: SPACING.sm },
  mainButton: { flex: 1 },
});
