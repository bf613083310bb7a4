import { useState } from 'react';

/** Tracks one memory while `memories` change. After its deletion, the next one is selected. */
export function useCurrentMemory(memories, initialId) {
  const [selection, setSelection] = useState({ id: initialId, index: 0 });
  const selectIndex = index => setSelection({ id: memories[index].id, index });

  const foundIndex = memories.findIndex(memory => memory.id === selection.id);
  const index = foundIndex === -1 ? Math.min(selection.index, memories.length - 1) : foundIndex;
  if (index !== -1 && foundIndex !== selection.index) {
    selectIndex(index);
  }
  return { memory: memories[index], index, selectIndex };
}
