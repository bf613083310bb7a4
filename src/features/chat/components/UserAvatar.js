import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { radii } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** An `Avatar`, or a silhouette for a deleted account, which has none. */
export function UserAvatar({ avatar, size }) {
  const styles = useStyles();
  if (avatar) {
    return <Avatar avatar={avatar} size={size} />;
  }
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name="account-off-outline" size={size / 2} color="textSecondary" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.inset,
  },
}));
