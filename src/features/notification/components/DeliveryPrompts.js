import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/theme';
import { useAccountQuery } from '../../profile/profileQueries';
import { useNotificationPermission } from '../notificationPermission';

function PromptCard({ icon, tone, title, message, actionLabel, onPress }) {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
      <Button variant="secondary" label={actionLabel} onPress={onPress} />
    </Card>
  );
}

/** Renders `fallback` unless the system blocks notifications. */
export function PermissionPrompt({ fallback = null }) {
  const { isGranted, wasRequested, requestPermission, openSettings } = useNotificationPermission();
  if (isGranted !== false) {
    return fallback;
  }
  return (
    <PromptCard
      icon="bell-off-outline"
      tone="warning"
      title="Alerts are off on this phone"
      message="Allow notifications to get a reminder before you play."
      actionLabel={wasRequested ? 'Open Settings' : 'Allow notifications'}
      onPress={wasRequested ? openSettings : requestPermission}
    />
  );
}

/** Renders nothing unless the account has an unverified address. */
export function VerifyEmailPrompt() {
  const navigation = useNavigation();
  const { data: account } = useAccountQuery();
  if (!account.email || account.isEmailVerified) {
    return null;
  }
  return (
    <PromptCard
      icon="email-fast-outline"
      tone="info"
      title="Don't miss a change of plan"
      message="While the app is closed, we can only reach you at a confirmed email."
      actionLabel="Confirm my email"
      onPress={() => navigation.navigate('VerifyEmail')}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginVertical: spacing.sm, paddingTop: spacing.xs },
});
