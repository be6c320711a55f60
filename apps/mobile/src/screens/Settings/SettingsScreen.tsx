import { useLingui } from '@lingui/react/macro';
import type { Locale } from '@property-visit-notes/domain';
import Cloud from 'lucide-react-native/icons/cloud';
import Moon from 'lucide-react-native/icons/moon';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  FieldLabel,
  LargeTitle,
  ListGroup,
  ListRow,
  type Option,
  OptionSheet,
  Screen,
  SegmentedControl,
} from '../../components';
import type { Appearance } from '../../database/localRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSave } from '../../hooks/useSave';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { SyncNowRow } from './SyncNowRow';

/** Each language is named in itself, for a user who cannot read the current one. */
const LANGUAGE_OPTIONS: Option<Locale>[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

export const SettingsScreen = observer(function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { device } = useStores();
  const navigation = useAppNavigation();
  const save = useSave();
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const appearanceOptions: Option<Appearance>[] = [
    { value: 'system', label: t({ message: 'System', context: 'appearance' }) },
    { value: 'light', label: t({ message: 'Light', context: 'appearance' }) },
    { value: 'dark', label: t({ message: 'Dark', context: 'appearance' }) },
  ];

  return (
    <Screen hasTopInset>
      <LargeTitle title={t`Settings`} />
      <AccountCard />
      <View style={styles.language}>
        <FieldLabel>{t`Language`}</FieldLabel>
        <SegmentedControl
          label={t`Language`}
          options={LANGUAGE_OPTIONS}
          value={device.locale}
          onChange={(locale) => save(() => device.updateState({ locale }))}
        />
      </View>
      <ListGroup>
        <ListRow
          icon={Moon}
          title={t`Appearance`}
          value={appearanceOptions.find(({ value }) => value === device.appearance)?.label}
          onPress={() => setIsAppearanceOpen(true)}
        />
        {device.isSignedIn && <SyncNowRow />}
        {device.isSignedIn && (
          <ListRow
            icon={Cloud}
            title={t`Sync status`}
            onPress={() => navigation.push('/sync-status')}
          />
        )}
      </ListGroup>
      {device.isSignedIn && <AccountActions />}
      <OptionSheet
        isOpen={isAppearanceOpen}
        onClose={() => setIsAppearanceOpen(false)}
        title={t`Appearance`}
        options={appearanceOptions}
        value={device.appearance}
        onChange={(appearance) => save(() => device.updateState({ appearance }))}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ language: { gap: SPACING.xs } });
