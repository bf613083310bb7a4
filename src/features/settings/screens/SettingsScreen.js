import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { useAccountQuery } from '../../profile/profileQueries';
import { AppearancePicker } from '../components/AppearancePicker';
import { SettingsGroup } from '../components/SettingsGroup';
import { SettingsLayout } from '../components/SettingsLayout';
import { SettingsRow } from '../components/SettingsRow';
import { SignOutRow } from '../components/SignOutRow';
import { WeeklyGoalRow } from '../components/WeeklyGoalRow';
import { useExportAccountMutation } from '../settingsQueries';
import { useWebPages } from '../useWebPages';

const SERVER_PAGES = [
  { path: '/support', title: 'Help and support', icon: 'lifebuoy' },
  { path: '/privacy', title: 'Privacy policy', icon: 'shield-check-outline' },
  { path: '/terms', title: 'Terms of use', icon: 'file-document-outline' },
];

export function SettingsScreen({ navigation }) {
  const { data: account } = useAccountQuery();
  const exportMutation = useExportAccountMutation();
  const { openServerPage } = useWebPages();

  return (
    <SettingsLayout title="Settings">
      <SettingsGroup>
        <SettingsRow
          leading={<Avatar avatar={account.avatar} size={52} />}
          title={account.displayName}
          subtitle="Edit your name and photo"
          onPress={() => navigation.navigate('EditProfile')}
        />
        {account.email && !account.isEmailVerified && (
          <SettingsRow
            icon="email-alert-outline"
            tone="warning"
            title="Confirm your email"
            subtitle="So we can tell you when plans change"
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
      </SettingsGroup>
      <SettingsGroup title="Preferences">
        <WeeklyGoalRow weeklyGoal={account.weeklyGoal} />
        <SettingsRow
          icon="bell-outline"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </SettingsGroup>
      <View style={styles.appearance}>
        <Text role="heading" variant="caption" color="textSecondary">
          Appearance
        </Text>
        <AppearancePicker />
      </View>
      <SettingsGroup title="Privacy">
        <SettingsRow
          icon="account-cancel-outline"
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <SettingsRow
          icon="tray-arrow-down"
          title="Export my data"
          subtitle="Photo and video links last a day"
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate()}
        />
      </SettingsGroup>
      <SettingsGroup title="Information">
        {SERVER_PAGES.map(({ path, ...rowProps }) => (
          <SettingsRow key={path} isExternal onPress={() => openServerPage(path)} {...rowProps} />
        ))}
        <SettingsRow
          icon="information-outline"
          title="About"
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
      <SettingsGroup title="Account">
        <SignOutRow />
        <SettingsRow
          icon="trash-can-outline"
          tone="error"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      {account.email && (
        <Text variant="small" color="textSecondary" align="center">
          Signed in as {account.email}
        </Text>
      )}
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({ appearance: { gap: spacing.sm } });
