import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { useAnnouncement } from './announcements';
import { ListingMark } from './ListingMark';
import { Text } from './Text';
import type { ViewInstance } from './useScrollToView';

export const FIELD_CONTENT_HEIGHT = 46;
export const FIELD_PADDING = 14;

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Marks a value that was filled in from a copied listing. */
  isFromListing?: boolean;
  containerRef?: Ref<ViewInstance>;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and messages that every kind of field shares. */
export function Field({
  label,
  error,
  hint,
  isFromListing = false,
  isFocused = false,
  containerRef,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          styles.outline,
          isFromListing && styles.fromListing,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {children}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      {isFromListing && !error && <ListingMark />}
    </View>
  );
}

export function FieldLabel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" weight="medium" color="textSecondary">
      {children}
    </Text>
  );
}

function FieldError({ message }: { message: string }): ReactNode {
  // Neither VoiceOver nor TalkBack speaks a view with the alert role when it appears.
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" color="error">
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  fromListing: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
