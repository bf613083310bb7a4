import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../../components/IconButton';
import { Screen } from '../../../../components/Screen';
import { SportSurface } from '../../../../components/SportSurface';
import { Text } from '../../../../components/Text';
import { usePullToRefresh } from '../../../../components/usePullToRefresh';
import { getSportStyle } from '../../../../theme/sportStyles';
import { radii, sizes, spacing } from '../../../../theme/theme';
import { useTheme } from '../../../../theme/ThemeContext';
import { SessionHeading } from './SessionHeading';

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;
const CARD_OVERLAP = 36;

/** A hero in the sport's colour under a fixed top bar. The first child overlaps the hero. */
export function SessionLayout({ session, query, topBarButtons, footer, children }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const sportFill = { backgroundColor: getSportStyle(session.sport).color };
  const refreshControl = usePullToRefresh([query], {
    tintColor: colors.onColor,
    progressViewOffset: insets.top,
  });
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const fillStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, 12], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [30, 60], [0, 1], 'clamp'),
  }));

  return (
    <Screen isFullBleed>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.md }]}>
        <Animated.View style={[StyleSheet.absoluteFill, sportFill, fillStyle]} />
        <IconButton
          variant="onColor"
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Animated.View aria-hidden style={[styles.topBarTitle, titleStyle]}>
          <Text variant="heading" hasLimitedScale color="onColor" numberOfLines={1}>
            {session.sport}
          </Text>
        </Animated.View>
        {topBarButtons}
      </View>
      <View style={[styles.overscrollFill, sportFill]} />
      <Animated.ScrollView
        contentContainerStyle={[styles.content, { backgroundColor: colors.background }]}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <SportSurface
          sport={session.sport}
          style={[styles.hero, { paddingTop: insets.top + TOP_BAR_HEIGHT }]}
        >
          <SessionHeading session={session} />
        </SportSurface>
        <View style={styles.body}>{children}</View>
      </Animated.ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  topBarTitle: { flex: 1 },
  // Continues the hero while iOS pulls the content down.
  overscrollFill: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  content: { flexGrow: 1 },
  hero: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  body: {
    gap: 10,
    marginTop: -CARD_OVERLAP,
    paddingBottom: sizes.actionBarOverlap + spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
});
