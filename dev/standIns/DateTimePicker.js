import { useState } from 'react';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { SheetContent } from '../../src/components/SheetContent';

const INPUT_STYLE = { padding: 12, fontSize: 16 };

function PickerForm({ initialValue, onConfirm }) {
  const [value, setValue] = useState(initialValue.slice(0, 16));
  return (
    <SheetContent
      title="Pick a time"
      footer={
        <Button label="Use this time" disabled={!value} onPress={() => onConfirm(`${value}:00`)} />
      }
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        style={INPUT_STYLE}
        value={value}
        onChange={event => setValue(event.target.value)}
      />
    </SheetContent>
  );
}

export function DateTimePicker({ isVisible, initialValue, onConfirm, onCancel }) {
  return (
    <BottomSheet isVisible={isVisible} onClose={onCancel}>
      <PickerForm initialValue={initialValue} onConfirm={onConfirm} />
    </BottomSheet>
  );
}
