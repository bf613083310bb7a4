import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { HeaderTitle } from '../../../../components/HeaderTitle';
import { IconButton } from '../../../../components/IconButton';
import { spacing } from '../../../../theme/theme';
import { formatAge } from '../../../../utils/formatAge';
import { useDeleteMemoryMutation } from '../../memoryQueries';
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
        <HeaderTitle
          isInverse
          title={memory.author.displayName}
          subtitle={deleteMutation.isPending ? 'Deleting…' : formatAge(memory.createdAt)}
        />
      </ProfileLink>
      <ItemMenuButton type="memory" item={memory} color="onColor" deleteMutation={deleteMutation} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  fill: { flex: 1 },
});
