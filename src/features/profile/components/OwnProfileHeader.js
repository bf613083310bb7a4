import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme/theme';
import { formatCount } from '../../../utils/text';

export function OwnProfileHeader({ account, progress }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Touchable aria-label="Edit profile" onPress={() => navigation.navigate('EditProfile')}>
        <Avatar avatar={account.avatar} size={64} />
      </Touchable>
      <View style={styles.text}>
        <Text hasLimitedScale role="heading" variant="title" numberOfLines={2}>
          {account.displayName}
        </Text>
        {progress && (
          <Text hasLimitedScale variant="small" color="textSecondary">
            {formatCount(progress.totalDoneCount, 'session')} played
          </Text>
        )}
      </View>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  text: { flex: 1, alignItems: 'flex-start' },
});
