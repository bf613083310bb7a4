import { applyVotes, getLeaders } from './votes';

const buildChoice = (id, voterIds) => ({ id, voterIds, voteCount: voterIds.length });

it('moves a vote between choices', () => {
  const choices = [buildChoice('A', ['lea', 'sam']), buildChoice('B', [])];

  expect(applyVotes(choices, 'lea', ['B'])).toEqual([
    { id: 'A', voterIds: ['sam'], voteCount: 1 },
    { id: 'B', voterIds: ['lea'], voteCount: 1 },
  ]);
});

it('keeps the order of an unchanged vote', () => {
  const [choice] = applyVotes([buildChoice('A', ['lea', 'sam'])], 'lea', ['A']);

  expect(choice.voterIds).toEqual(['lea', 'sam']);
});

it('has no leader without votes', () => {
  expect(getLeaders([buildChoice('A', [])])).toEqual([]);
});

it('returns every leader of a tie', () => {
  const choices = [buildChoice('A', ['lea']), buildChoice('B', []), buildChoice('C', ['sam'])];

  expect(getLeaders(choices).map(choice => choice.id)).toEqual(['A', 'C']);
});
