import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Avatar } from '../../../../components/Avatar';
import { Text } from '../../../../components/Text';
import { selectPartition } from '../../../../services/queueSlice';
import { spacing } from '../../../../theme/theme';
import { formatAge } from '../../../../utils/formatAge';
import { isolateDirection } from '../../../../utils/text';
import { useAccountQuery } from '../../../profile/profileQueries';
import { useCommentsQuery, useDeleteCommentMutation } from '../../memoryQueries';
import { ItemMenuButton } from '../ItemMenuButton';
import { ProfileLink } from '../ProfileLink';
import { ReactionList } from './ReactionList';

function CommentRow({ memory, comment }) {
  const deleteMutation = useDeleteCommentMutation(memory);
  return (
    <View style={styles.row}>
      <ProfileLink user={comment.author}>
        <Avatar avatar={comment.author.avatar} size={36} />
      </ProfileLink>
      <View style={styles.text}>
        <Text variant="small" color="textSecondary">
          <Text variant="small" weight="bold">
            {isolateDirection(comment.author.displayName)}
          </Text>
          {` · ${comment.isPending ? 'Pending' : formatAge(comment.createdAt)}`}
        </Text>
        <Text selectable color={comment.isPending ? 'textSecondary' : 'text'}>
          {comment.text}
        </Text>
      </View>
      {!comment.isPending && (
        <ItemMenuButton type="comment" item={comment} deleteMutation={deleteMutation} />
      )}
    </View>
  );
}

/** Returns the user's queued comments on `memory`, newest first. */
function usePendingComments(memory) {
  const { data: account } = useAccountQuery();
  const entries = useSelector(
    state => selectPartition(state, { type: 'comment', targetId: memory.sessionId }),
    shallowEqual,
  );
  return entries
    .filter(entry => entry.payload.memoryId === memory.id)
    .map(entry => ({ id: entry.id, author: account, text: entry.payload.text, isPending: true }))
    .reverse();
}

export function CommentList({ memory }) {
  const listRef = useRef(null);
  const query = useCommentsQuery(memory);
  const storedComments = query.data ?? [];
  const pendingComments = usePendingComments(memory).filter(
    pending => !storedComments.some(stored => stored.id === pending.id),
  );
  const newestPendingId = pendingComments[0]?.id;

  useEffect(() => {
    if (newestPendingId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [newestPendingId]);

  return (
    <ReactionList
      ref={listRef}
      query={query}
      noun="comments"
      data={[...pendingComments, ...storedComments]}
      renderItem={({ item }) => <CommentRow memory={memory} comment={item} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs, paddingVertical: 6 },
  text: { flex: 1, paddingTop: 3 },
});
