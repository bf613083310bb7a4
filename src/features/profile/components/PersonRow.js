import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/theme';
import { createStylesHook } from '../../../theme/ThemeContext';

/** Opens the profile of `user`. `children` are separate controls at the end of the row. */
export function PersonRow({ user, children, ...rowProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          leading={<Avatar avatar={user.avatar} />}
          title={user.displayName}
          onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
          {...rowProps}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  person: { flex: 1 },
}));
