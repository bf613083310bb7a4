import { useRef, useState } from 'react';
import { View } from 'react-native';

import { HorizontalScrollView } from '../../../../components/HorizontalScrollView';
import { Touchable } from '../../../../components/Touchable';
import { radii, spacing } from '../../../../theme/theme';
import { createStylesHook } from '../../../../theme/ThemeContext';
import { addCalendarDays, formatDay } from '../../../../utils/wallTime';
import { DateLabel } from './DateLabel';

const DAY_COUNT = 28;
const LEADING_DAY_COUNT = 2.5;

/** Four weeks from `firstDay`. Each of `markedDays` gets a dot. */
export function DateStrip({ firstDay, selectedDay, markedDays, onSelect }) {
  const styles = useStyles();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addCalendarDays(firstDay, index));
  const scrollRef = useRef(null);
  const [initialDay] = useState(selectedDay);

  function scrollToInitialDay({ nativeEvent: { layout } }) {
    scrollRef.current.scrollTo({
      x: Math.max(0, layout.x - LEADING_DAY_COUNT * layout.width),
      animated: false,
    });
  }

  return (
    <HorizontalScrollView ref={scrollRef} role="radiogroup" aria-label="Day">
      {days.map(day => {
        const isSelected = day === selectedDay;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatDay(day, 'EEEE d MMMM')}
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selectedDay]}
            onLayout={day === initialDay ? scrollToInitialDay : undefined}
            onPress={() => onSelect(day)}
          >
            <DateLabel day={day} color={isSelected ? 'onPrimary' : undefined} />
            {markedDays.includes(day) && <View style={styles.dot} />}
          </Touchable>
        );
      })}
    </HorizontalScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 7,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
