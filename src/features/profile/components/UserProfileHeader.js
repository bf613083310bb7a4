import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/theme';
import { useAddContactMutation, useUnblockUserMutation } from '../profileQueries';
import { describeSharedSessions } from '../profileText';
import { useProfileLink } from '../useProfileLink';

function ProfileActions({ profile, isViewer }) {
  const navigation = useNavigation();
  const { shareLink } = useProfileLink();
  const addMutation = useAddContactMutation();
  const unblockMutation = useUnblockUserMutation();

  if (isViewer) {
    return <Button icon="share-variant-outline" label="Share my profile" onPress={shareLink} />;
  }
  if (profile.isBlocked) {
    return (
      <Button
        variant="secondary"
        label="Unblock"
        isLoading={unblockMutation.isPending}
        onPress={() => unblockMutation.mutate(profile.id)}
      />
    );
  }
  return (
    <ButtonRow>
      {!profile.isContact && (
        <Button
          icon="plus"
          label="Add contact"
          isLoading={addMutation.isPending}
          onPress={() => addMutation.mutate(profile.id)}
        />
      )}
      <Button
        variant={profile.isContact ? 'primary' : 'secondary'}
        icon="message-text-outline"
        label="Message"
        onPress={() => navigation.navigate('Chat', { userId: profile.id })}
      />
    </ButtonRow>
  );
}

export function UserProfileHeader({ profile, isViewer }) {
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar avatar={profile.avatar} size={104} />
        <Text role="heading" variant="headline" align="center" style={styles.name}>
          {profile.displayName}
        </Text>
        <Text color="textSecondary" align="center">
          {isViewer ? 'This is how others see you' : describeSharedSessions(profile)}
        </Text>
        {profile.isContact && <Badge tone="success" icon="check" label="In your contacts" />}
        {profile.isBlocked && <Badge tone="error" icon="cancel" label="Blocked" />}
      </View>
      <ProfileActions profile={profile} isViewer={isViewer} />
      <SectionHeader title="Public sessions" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gutter },
  identity: { alignItems: 'center', gap: 6 },
  name: { alignSelf: 'stretch', marginTop: spacing.xs },
});
