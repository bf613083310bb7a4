import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { FormScrollView } from '../../../components/FormScrollView';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TabHeader } from '../../../components/TabHeader';
import { useSignOutMutation } from '../../auth/authQueries';
import { AppearancePicker } from '../../settings/components/AppearancePicker';
import { useAccountQuery } from '../profileQueries';

export function ProfileScreen() {
  const { data: account } = useAccountQuery();
  const signOutMutation = useSignOutMutation();
  return (
    <Screen>
      <TabHeader title="Profile" />
      <FormScrollView>
        <ListRow
          leading={<Avatar avatar={account.avatar} size={64} />}
          title={account.displayName}
          subtitle={account.email}
        />
        <SectionHeader title="Appearance" />
        <AppearancePicker />
        <SectionHeader title="Account" />
        <Button
          variant="secondary"
          icon="logout"
          label="Sign out"
          isLoading={signOutMutation.isPending}
          onPress={() => signOutMutation.mutate()}
        />
      </FormScrollView>
    </Screen>
  );
}
