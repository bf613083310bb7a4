import { BottomSheet } from '../../../../components/BottomSheet';
import { SheetContent } from '../../../../components/SheetContent';
import { formatDuration } from '../../../../utils/wallTime';
import { OptionCell, OptionGrid } from './OptionGrid';

const DURATIONS_MIN = [15, 30, 45, 60, 75, 90, 105, 120, 150, 180, 240, 300];

export function DurationSheet({ isVisible, durationMin, onSelect, onClose }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose}>
      <SheetContent title="How long will you play?">
        <OptionGrid role="radiogroup" aria-label="Length">
          {DURATIONS_MIN.map(option => (
            <OptionCell
              key={option}
              role="radio"
              label={formatDuration(option)}
              isSelected={option === durationMin}
              onPress={() => onSelect(option)}
            />
          ))}
        </OptionGrid>
      </SheetContent>
    </BottomSheet>
  );
}
