import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { IconButton } from '../../../../components/IconButton';
import { TextField } from '../../../../components/TextField';
import { entryQueued } from '../../../../services/queueSlice';
import { spacing } from '../../../../theme/theme';

const MAX_COMMENT_LENGTH = 500;

function getLengthError(text) {
  // The server counts code points, not UTF-16 units.
  const excessLength = [...text].length - MAX_COMMENT_LENGTH;
  return excessLength > 0
    ? `Comments can be up to ${MAX_COMMENT_LENGTH} characters. Yours is ${excessLength} over.`
    : undefined;
}

export function CommentComposer({ memory, draft, onDraftChange }) {
  const dispatch = useDispatch();
  const text = draft.trim();
  const error = getLengthError(text);
  const canPost = text !== '' && !error;

  function postComment() {
    if (canPost) {
      const payload = { memoryId: memory.id, text };
      dispatch(entryQueued({ type: 'comment', targetId: memory.sessionId, payload }));
      onDraftChange('');
    }
  }

  return (
    <View style={styles.composer}>
      <TextField
        label="Comment"
        isLabelHidden
        placeholder="Add a comment"
        enterKeyHint="send"
        submitBehavior="submit"
        value={draft}
        error={error}
        accessory={
          <IconButton
            variant="plain"
            icon="send"
            label="Post comment"
            color={canPost ? 'accent' : 'textSecondary'}
            disabled={!canPost}
            onPress={postComment}
          />
        }
        onChangeText={onDraftChange}
        onSubmitEditing={postComment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
