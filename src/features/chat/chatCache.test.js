import { createQueryClient } from '../../api/queryClient';
import { getMessagesKey, insertMessage } from './chatCache';

const queryKey = getMessagesKey('chat-1');

const buildMessage = sequence => ({
  id: `message-${sequence}`,
  conversationId: 'chat-1',
  sequence,
});

const buildData = (sequences, nextCursor = null) => ({
  pages: [{ items: sequences.map(buildMessage), nextCursor }],
  pageParams: [null],
});

function createClientWithData(data) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, data);
  return queryClient;
}

const getSequences = queryClient =>
  queryClient.getQueryData(queryKey).pages[0].items.map(message => message.sequence);

it('orders messages that arrive out of order', () => {
  const queryClient = createClientWithData(buildData([1]));

  insertMessage(queryClient, buildMessage(3));
  insertMessage(queryClient, buildMessage(2));

  expect(getSequences(queryClient)).toEqual([3, 2, 1]);
});

it('ignores a message that is already cached', () => {
  const queryClient = createClientWithData(buildData([2, 1]));

  insertMessage(queryClient, buildMessage(2));

  expect(getSequences(queryClient)).toEqual([2, 1]);
});

it('ignores a resent message that belongs to an older page', () => {
  const queryClient = createClientWithData(buildData([9, 8], '8'));

  insertMessage(queryClient, buildMessage(2));

  expect(getSequences(queryClient)).toEqual([9, 8]);
});

it('keeps a message that arrives while an older response is in flight', async () => {
  const queryClient = createClientWithData(buildData([1]));
  queryClient.query({ queryKey, queryFn: async () => buildData([1]), staleTime: 0 });

  await insertMessage(queryClient, buildMessage(2));

  expect(getSequences(queryClient)).toEqual([2, 1]);
});

it.each([
  [2, false],
  [3, true],
])('when sequence %i follows 1, invalidation is %s', async (sequence, expected) => {
  const queryClient = createClientWithData(buildData([1]));

  await insertMessage(queryClient, buildMessage(sequence));

  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(expected);
});
