import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { formatCount } from '../../../../utils/text';
import { MediaImage } from '../../../media/components/MediaImage';
import { formatMediaTime } from '../../../media/mediaRules';
import { getMemoryLabel } from '../../memoryText';

const INSET = 6;

function TileBadge({ icon, iconColor = 'onColor', text }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={12} color={iconColor} />
      <Text variant="tiny" weight="bold" color="onColor" hasLimitedScale>
        {text}
      </Text>
    </View>
  );
}

export function MemoryTile({ memory }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, sessionId, media, likeCount, commentCount } = memory;
  const counts = `${formatCount(likeCount, 'like')}, ${formatCount(commentCount, 'comment')}`;
  const heartColor = memory.isLiked ? 'primary' : 'onColor';

  return (
    <Touchable
      aria-label={`${getMemoryLabel(memory)}, ${counts}`}
      style={styles.fill}
      onPress={() => navigation.navigate('MemoryViewer', { sessionId, memoryId: id })}
    >
      <MediaImage url={media.thumbnailUrl} style={styles.fill} />
      <View style={[styles.row, styles.topRow]}>
        <View style={styles.avatarRing}>
          <Avatar avatar={memory.author.avatar} size={22} />
        </View>
        {media.type === 'video' && (
          <TileBadge icon="play" text={formatMediaTime(media.durationSec)} />
        )}
      </View>
      <View style={[styles.row, styles.bottomRow]}>
        {likeCount > 0 && <TileBadge icon="heart" iconColor={heartColor} text={likeCount} />}
        {commentCount > 0 && <TileBadge icon="comment" text={commentCount} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  row: { position: 'absolute', left: INSET, right: INSET, flexDirection: 'row' },
  topRow: { top: INSET, alignItems: 'center', justifyContent: 'space-between' },
  bottomRow: { bottom: INSET, gap: spacing.xs },
  avatarRing: { padding: 1.5, borderRadius: radii.full, backgroundColor: colors.onColor },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    opacity: 0.88,
    backgroundColor: colors.inverse,
  },
}));
