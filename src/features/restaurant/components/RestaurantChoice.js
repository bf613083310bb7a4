import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../components/AvatarStack';
import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/ThemeContext';
import { formatCount } from '../../../utils/text';
import { getVoters } from '../../session/votes';
import { RestaurantCard } from './RestaurantCard';

const MAX_AVATAR_COUNT = 3;

export function RestaurantChoice({ session, option, isSelected, onPress }) {
  const { colors } = useTheme();
  const avatars = getVoters(session, option).map(voter => voter.avatar);
  return (
    <RestaurantCard
      role="radio"
      aria-checked={isSelected}
      option={option}
      isSelected={isSelected}
      onPress={onPress}
    >
      {option.voteCount > 0 && (
        <View style={styles.votes}>
          <AvatarStack
            avatars={avatars}
            maxCount={MAX_AVATAR_COUNT}
            ringColor={isSelected ? colors.accentFill : colors.card}
            size={22}
          />
          <Text hasLimitedScale variant="tiny" color="textSecondary">
            {formatCount(option.voteCount, 'vote')}
          </Text>
        </View>
      )}
      <CheckMark isChecked={isSelected} />
    </RestaurantCard>
  );
}

const styles = StyleSheet.create({ votes: { alignItems: 'center' } });
