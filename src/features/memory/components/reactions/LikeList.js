import { StyleSheet } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { spacing } from '../../../../theme/theme';
import { useLikesQuery } from '../../memoryQueries';
import { ProfileLink } from '../ProfileLink';
import { ReactionList } from './ReactionList';

function renderLike({ item: user }) {
  return (
    <ProfileLink user={user} style={styles.row}>
      <Avatar avatar={user.avatar} size={40} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      <Icon name="chevron-right" color="textSecondary" />
    </ProfileLink>
  );
}

export function LikeList({ memory }) {
  const query = useLikesQuery(memory);
  return (
    <ReactionList query={query} noun="likes" data={query.data ?? []} renderItem={renderLike} />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
});
