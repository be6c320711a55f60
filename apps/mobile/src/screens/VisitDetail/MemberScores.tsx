import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Row, ScoreText, Text, Touchable, useScoreLabel } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { MemberAvatar } from '../shared/MemberAvatar';
import { useMemberName } from '../shared/useMemberName';
import type { ScoredVisitProps } from './VisitProps';

interface MemberScoresProps extends ScoredVisitProps {
  onSelect: (userId: string) => void;
}

/** Renders nothing in a search with one member, whose score is already in the heading. */
export const MemberScores = observer(function MemberScores(props: MemberScoresProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  if (!props.search.members.isShared) return null;

  return (
    <Row role="radiogroup" aria-label={t`Scores`} style={styles.group}>
      {props.search.everyoneProfile.memberProfiles.map((profile) => (
        <MemberScore
          key={profile.id}
          {...props}
          profile={profile}
          isSelected={profile === props.profile}
        />
      ))}
    </Row>
  );
});

const MemberScore = observer(function MemberScore({
  search,
  visit,
  profile,
  isSelected,
  onSelect,
}: MemberScoresProps & { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const name = useMemberName(search)(profile.id);
  const { score, isProvisional } = profile.getVisitScore(visit.id);
  const scoreLabel = useScoreLabel(score, isProvisional);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${scoreLabel}`}
      onPress={() => onSelect(profile.id)}
      style={[styles.member, isSelected && styles.selected]}
    >
      <MemberAvatar search={search} userId={profile.id} size={26} />
      <Text variant="label" weight={isSelected ? 'semibold' : 'medium'} style={styles.name}>
        {name}
      </Text>
      <ScoreText score={score} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  group: { flexWrap: 'wrap' },
  member: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  // With `flexGrow`, Yoga would give the pill a whole line.
  name: { marginRight: 'auto', flexShrink: 1 },
}));
