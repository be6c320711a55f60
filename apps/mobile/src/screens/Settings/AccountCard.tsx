import { useLingui } from '@lingui/react/macro';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, IconTile, Row, Text } from '../../components';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme';
import { SignInButton } from '../shared/SignInButton';
import { summarizeSync } from '../SyncStatus/summarizeSync';

const AVATAR_SIZE = 48;

export const AccountCard = observer(function AccountCard(): ReactNode {
  const { t } = useLingui();
  const stores = useStores();
  const { profile, isSessionExpired } = stores.account;
  if (!profile) return <LocalModeCard />;

  const { icon, tone, badgeLabel, description } = summarizeSync(stores);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={profile.displayName} colorIndex={0} size={AVATAR_SIZE} />
        <Row style={styles.details}>
          <View style={styles.identity}>
            {profile.displayName ? <Text weight="semibold">{profile.displayName}</Text> : null}
            <Text variant="caption" color="textSecondary">
              {profile.email}
            </Text>
          </View>
          <Badge icon={icon} tone={tone} label={t(badgeLabel)} />
        </Row>
      </Row>
      {isSessionExpired && (
        <>
          <Text color="textSecondary">{t(description)}</Text>
          <SignInButton />
        </>
      )}
    </Card>
  );
});

function LocalModeCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={Smartphone} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text weight="semibold">{t`On this phone only`}</Text>
          <Text
            variant="caption"
            color="textSecondary"
          >{t`Sign in to back up your searches and share them with your relatives.`}</Text>
        </View>
      </Row>
      <SignInButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  details: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  identity: { maxWidth: '100%' },
  texts: { flex: 1 },
});
