import { useLingui } from '@lingui/react/macro';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Illustration, Screen, StatusBarScrim, Text } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';
import { LocalModeButton } from './LocalModeButton';

/** The first screen of the app. `children` is the email form. */
export function Welcome({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      <Stack.Screen options={{ headerShown: false }} />
      <Screen>
        <View style={styles.fullBleed}>
          <Illustration name="house" style={styles.illustration} />
          <View style={styles.panel}>
            <Text
              role="heading"
              variant="largeTitle"
            >{t`Remember every visit. Choose the right home.`}</Text>
            <Text color="textSecondary">{t`Score each home on what matters to you, and compare with your family.`}</Text>
            {children}
            <LocalModeButton />
            <Button
              variant="text"
              label={t`I was invited`}
              onPress={() => navigation.push('/join')}
            />
          </View>
        </View>
      </Screen>
      <StatusBarScrim />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fullBleed: { flexGrow: 1, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.md },
  illustration: { flexGrow: 1, minHeight: 150 },
  panel: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
