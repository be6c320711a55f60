import { useLingui } from '@lingui/react';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

import { Screen } from '../../components';
import { describeVisitFacts } from '../../reports/describeVisitFacts';
import { listPhotosCoverFirst } from '../../reports/listPhotosCoverFirst';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '../../theme';
import { ActionBar } from './ActionBar';
import { ChecklistCard } from './ChecklistCard';
import { CostsCard } from './CostsCard';
import { DetailsCard } from './DetailsCard';
import { LayoutCard } from './LayoutCard';
import { LinksCard } from './LinksCard';
import { MemberScores } from './MemberScores';
import { CONTENT_OVERLAP, PhotoCarousel, useCarouselSize } from './PhotoCarousel';
import { RatingsCard } from './RatingsCard';
import { TextConflicts } from './TextConflicts';
import { TextsCard } from './TextsCard';
import { TopBar } from './TopBar';
import { VisitActions } from './VisitActions';
import { VisitHeading } from './VisitHeading';
import type { VisitProps } from './VisitProps';
import { VisitStateRow } from './VisitStateRow';

/** How far below the top of the screen the ratings stop, which leaves the members' scores in view. */
const RATINGS_SCROLL_MARGIN = 320;

export const VisitDetail = observer(function VisitDetail({
  search,
  visit,
  onAddNote,
}: VisitProps & { onAddNote: () => void }): ReactNode {
  const styles = useStyles();
  const { i18n } = useLingui();
  const [profileId, setProfileId] = useState<string | null>(null);
  const profile =
    search.everyoneProfile.memberProfiles.find(({ id }) => id === profileId) ?? search.ownProfile;
  const facts = describeVisitFacts(visit, search.record, i18n);
  const photos = listPhotosCoverFirst(search, visit);
  const carouselSize = useCarouselSize(photos.length > 0);
  const contentTop = carouselSize.height - CONTENT_OVERLAP;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const ratingsTopRef = useRef(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  function showRatings(userId: string): void {
    setProfileId(userId);
    scrollViewRef.current?.scrollTo({
      y: contentTop + ratingsTopRef.current - RATINGS_SCROLL_MARGIN,
    });
  }

  return (
    <Screen
      isScrollable={false}
      bottomBar={
        <ActionBar
          search={search}
          visit={visit}
          onAddNote={onAddNote}
          onRate={() => setProfileId(null)}
        />
      }
    >
      <TopBar title={visit.addressLabel} scrollOffset={scrollOffset} photoHeight={contentTop}>
        <VisitActions search={search} visit={visit} profile={profile} />
      </TopBar>
      <Animated.ScrollView ref={scrollViewRef} onScroll={handleScroll}>
        <PhotoCarousel visit={visit} photos={photos} size={carouselSize} />
        <View style={styles.content}>
          <VisitHeading search={search} visit={visit} profile={profile} />
          <VisitStateRow search={search} visit={visit} profile={profile} />
          <TextConflicts search={search} visit={visit} />
          <LayoutCard facts={facts.layout} />
          <MemberScores search={search} visit={visit} profile={profile} onSelect={showRatings} />
          <TextsCard visit={visit} fields={['pros', 'cons']} />
          <RatingsCard
            search={search}
            visit={visit}
            profile={profile}
            onLayout={({ nativeEvent }) => {
              ratingsTopRef.current = nativeEvent.layout.y;
            }}
          />
          <TextsCard visit={visit} fields={['notes']} />
          <ChecklistCard visit={visit} />
          <CostsCard search={search} visit={visit} facts={facts.costs} />
          <DetailsCard search={search} visit={visit} facts={facts.details} />
          <LinksCard search={search} visit={visit} />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
});

const useStyles = createThemedStyles((colors) => ({
  content: {
    gap: SPACING.md,
    marginTop: -CONTENT_OVERLAP,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
    borderTopLeftRadius: CONTENT_OVERLAP,
    borderTopRightRadius: CONTENT_OVERLAP,
    backgroundColor: colors.background,
  },
}));
