import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';
import { useDeleteMemoryMutation } from '../../memoryQueries';
import { formatAge } from '../../memoryText';
import { ItemMenuButton } from '../ItemMenuButton';
import { ProfileLink } from '../ProfileLink';

export function ViewerHeader({ memory }) {
  const navigation = useNavigation();
  const deleteMutation = useDeleteMemoryMutation(memory.sessionId);
  return (
    <View style={styles.header}>
      <IconButton
        variant="onColor"
        icon="chevron-left"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <ProfileLink user={memory.author} style={styles.fill}>
        <Avatar avatar={memory.author.avatar} size={36} />
        <View style={styles.fill}>
          <Text variant="label" color="onColor" numberOfLines={1}>
            {memory.author.displayName}
          </Text>
          <Text variant="small" color="inverseTextSecondary" numberOfLines={1}>
            {deleteMutation.isPending ? 'Deleting…' : formatAge(memory.createdAt)}
          </Text>
        </View>
      </ProfileLink>
      <ItemMenuButton type="memory" item={memory} color="onColor" deleteMutation={deleteMutation} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  fill: { flex: 1 },
});
