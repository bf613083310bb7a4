import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState } from '../../../components/ErrorState';
import { IconTile } from '../../../components/IconTile';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { spacing } from '../../../theme/theme';
import { useAccountQuery } from '../../profile/profileQueries';
import { PermissionPrompt, VerifyEmailPrompt } from '../components/DeliveryPrompts';
import { ALERT_CATEGORIES, getKindStyle } from '../notificationKinds';
import { useNotificationSettingsQuery, useOptimisticSettings } from '../notificationQueries';

function SettingsList({ savedSettings }) {
  const { data: account } = useAccountQuery();
  const [{ mutedKinds, isEmailEnabled }, updateSettings] = useOptimisticSettings(savedSettings);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;

  function setKindsEnabled(kinds, isEnabled) {
    const otherMutedKinds = mutedKinds.filter(kind => !kinds.includes(kind));
    updateSettings({ mutedKinds: isEnabled ? otherMutedKinds : [...otherMutedKinds, ...kinds] });
  }

  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}>
      {Boolean(account.email) && <SectionHeader title="Email" />}
      <VerifyEmailPrompt />
      {account.isEmailVerified && (
        <SwitchRow
          leading={<IconTile icon="email-fast-outline" />}
          title="Email me what I miss"
          subtitle="Invitations, times and free places that you haven't seen after 10 minutes"
          value={isEmailEnabled}
          onValueChange={value => updateSettings({ isEmailEnabled: value })}
        />
      )}
      <SectionHeader title="Alerts" hint="Your inbox keeps everything" />
      <PermissionPrompt />
      {ALERT_CATEGORIES.map(({ kinds, title, subtitle }) => (
        <SwitchRow
          key={title}
          leading={<IconTile icon={getKindStyle(kinds[0]).icon} />}
          title={title}
          subtitle={subtitle}
          value={!mutedKinds.includes(kinds[0])}
          onValueChange={isEnabled => setKindsEnabled(kinds, isEnabled)}
        />
      ))}
    </ScrollView>
  );
}

export function NotificationSettingsScreen() {
  const query = useNotificationSettingsQuery();
  return (
    <Screen header={<ScreenHeader title="Notification settings" />}>
      {query.isPending && <ListSkeleton />}
      {query.isLoadingError && <ErrorState title="We couldn't load your settings" query={query} />}
      {query.data && <SettingsList savedSettings={query.data} />}
    </Screen>
  );
}
