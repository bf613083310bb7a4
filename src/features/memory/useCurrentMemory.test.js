import { renderHook } from '@testing-library/react-native';

import { useCurrentMemory } from './useCurrentMemory';

const buildMemories = ids => ids.map(id => ({ id }));

it.each([
  ['stays on the memory when a newer one arrives', ['new', 'a', 'b', 'c'], 'b'],
  ['moves to the next memory after a deletion', ['a', 'c'], 'c'],
  ['moves to the previous memory when none follows', ['a'], 'a'],
  ['has no memory when all are deleted', [], undefined],
])('%s', (name, nextIds, expectedId) => {
  const { result, rerender } = renderHook(memories => useCurrentMemory(memories, 'b'), {
    initialProps: buildMemories(['a', 'b', 'c']),
  });

  rerender(buildMemories(nextIds));

  expect(result.current.memory?.id).toBe(expectedId);
});
