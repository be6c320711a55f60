import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { type BottomTabNavigationOptions, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { TabBarIcon } from '../../components/TabBarIcon';
import { useStores } from '../../hooks/useStores';
import { useDisplayNamePrompt } from '../../screens/SignIn/useDisplayNamePrompt';
import { useTabScreenOptions } from '../../theme';

function buildTabOptions(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS appends "tab, 1 of 4" in English, whatever the language.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabBarIcon icon={icon} isFocused={focused} />,
  };
}

export default observer(function TabsLayout(): ReactNode {
  const { t } = useLingui();
  const { device } = useStores();
  const screenOptions = useTabScreenOptions();
  useDisplayNamePrompt();

  // Redirect acts only while the tabs have the focus, so an invitation link still opens above them.
  if (device.needsWelcome) return <Redirect href="/sign-in" />;

  return (
    <Tabs screenOptions={screenOptions}>
      <Tabs.Screen name="(searches)" options={buildTabOptions(t`Searches`, House)} />
      <Tabs.Screen name="advice" options={buildTabOptions(t`Advice`, BookOpen)} />
      <Tabs.Screen name="calculators" options={buildTabOptions(t`Calculators`, Calculator)} />
      <Tabs.Screen name="settings" options={buildTabOptions(t`Settings`, Settings)} />
    </Tabs>
  );
});
