import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '../../../../components/Avatar';
import { AvatarStack } from '../../../../components/AvatarStack';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii, sizes, spacing } from '../../../../theme/theme';
import { createStylesHook, useTheme } from '../../../../theme/ThemeContext';
import { formatCount, isolateDirection } from '../../../../utils/text';
import { useAccountQuery } from '../../../profile/profileQueries';
import { useCommentsQuery, useLikesQuery, useOptimisticLike } from '../../memoryQueries';
import { LikeButton } from './LikeButton';

const MAX_LIKER_COUNT = 3;

function CountButton({ label, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.countButton} onPress={onPress}>
      {children}
      <Text weight="semiBold" color="onColor" hasLimitedScale>
        {label}
      </Text>
    </Touchable>
  );
}

function LatestComment({ memory, onPress }) {
  const styles = useStyles();
  const { data: account } = useAccountQuery();
  const comment = useCommentsQuery(memory).data?.[0];
  return (
    <Touchable style={styles.comment} onPress={onPress}>
      <Avatar avatar={(comment?.author ?? account).avatar} size={32} />
      {comment ? (
        <Text color="onColor" numberOfLines={1} style={styles.fill}>
          <Text weight="bold" color="onColor">
            {isolateDirection(comment.author.displayName)}
          </Text>{' '}
          {isolateDirection(comment.text)}
        </Text>
      ) : (
        <Text color="inverseTextSecondary" style={styles.fill}>
          Add a comment
        </Text>
      )}
      <Icon name="chevron-up" color="inverseTextSecondary" />
    </Touchable>
  );
}

/** The likes and the latest comment. `onOpenPanel` receives 'likes' or 'comments'. */
export function ReactionSummary({ memory, onOpenPanel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { isLiked, likeCount, toggleLike } = useOptimisticLike(memory);
  const likers = useLikesQuery(memory).data?.slice(0, MAX_LIKER_COUNT) ?? [];
  const openComments = () => onOpenPanel('comments');

  return (
    <View style={{ paddingBottom }}>
      <View style={styles.actions}>
        <LikeButton isLiked={isLiked} onPress={toggleLike} />
        <CountButton label={formatCount(likeCount, 'like')} onPress={() => onOpenPanel('likes')}>
          <AvatarStack
            avatars={likers.map(user => user.avatar)}
            ringColor={colors.backdrop}
            size={22}
          />
        </CountButton>
        <View style={styles.fill} />
        <CountButton label={formatCount(memory.commentCount, 'comment')} onPress={openComments}>
          <Icon name="comment-outline" size={22} color="onColor" />
        </CountButton>
      </View>
      <LatestComment memory={memory} onPress={openComments} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  countButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  comment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inverseBorder,
    backgroundColor: colors.inverse,
  },
}));
