import { buildMessageRows } from './messageRows';

const NEWEST_MESSAGE = { id: 'b', senderId: 'sam', sentAt: '2027-01-10T00:01:00' };

const buildEntry = id => ({ id, payload: { body: id }, createdAt: '2027-01-09T20:00:00' });

const buildRows = ({ messages = [NEWEST_MESSAGE], entries = [] }) =>
  buildMessageRows({ messages, entries, userId: 'lea' });

it.each([
  ['the same sender', 'sam', '2027-01-10T11:58:00', false],
  ['another sender', 'noor', '2027-01-10T11:58:00', true],
  ['a pause of 5 minutes', 'sam', '2027-01-10T11:55:00', true],
])('after %s, sets startsGroup', (description, senderId, sentAt, expected) => {
  const messages = [
    { id: 'b', senderId: 'sam', sentAt: '2027-01-10T12:00:00' },
    { id: 'a', senderId, sentAt },
  ];

  expect(buildRows({ messages })[0].startsGroup).toBe(expected);
});

it('starts a day at local midnight', () => {
  const messages = [NEWEST_MESSAGE, { id: 'a', senderId: 'sam', sentAt: '2027-01-09T23:59:00' }];

  expect(buildRows({ messages })[0]).toMatchObject({ startsDay: true, startsGroup: true });
});

it('puts queued messages after the stored ones', () => {
  const rows = buildRows({ entries: [buildEntry('c'), buildEntry('d')] });

  expect(rows.map(row => row.message.id)).toEqual(['d', 'c', 'b']);
});

it('shows a message once if it is both stored and queued', () => {
  expect(buildRows({ entries: [buildEntry('b')] })).toHaveLength(1);
});

it('starts no earlier day for a message that was queued yesterday', () => {
  expect(buildRows({ entries: [buildEntry('c')] })[0].startsDay).toBe(false);
});
