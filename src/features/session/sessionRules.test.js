import { previewAttendance } from './sessionRules';

const SESSION = {
  maxPlayers: 2,
  viewerParticipantId: 'lea',
  participants: ['lea', 'sam', 'noor'].map(id => ({ id })),
};

it.each([
  ['keeps the vote order', ['noor', 'sam'], false, ['noor', 'sam'], []],
  ['puts the organiser first', ['noor', 'sam', 'lea'], false, ['lea', 'noor'], ['sam']],
  ["adds the organiser's vote", ['noor', 'sam'], true, ['lea', 'noor'], ['sam']],
])('the attendance preview %s', (description, voterIds, addsOwnVote, playerIds, waitlistIds) => {
  const { players, waitlist } = previewAttendance(SESSION, { voterIds }, addsOwnVote);

  expect(players.map(({ id }) => id)).toEqual(playerIds);
  expect(waitlist.map(({ id }) => id)).toEqual(waitlistIds);
});
