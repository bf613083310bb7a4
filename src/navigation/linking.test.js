import { parseLink } from './linking';

const USER_ID = '0b1c6a52-8f0e-4c57-9d57-3f1d2e6a7b10';

it.each([`thirdhalf://u/${USER_ID}`, `https://example.com/u/${USER_ID.toUpperCase()}?utm=chat`])(
  'opens the profile of %s',
  url => {
    expect(parseLink(url)).toEqual({ name: 'UserProfile', params: { userId: USER_ID } });
  },
);

it('passes on the merge token of a session link', () => {
  const route = parseLink('thirdhalf://s/ABCD2345?mergeToken=Ijc3.aB-c_1.x9&utm=chat');

  expect(route.params).toEqual({ shareCode: 'ABCD2345', mergeToken: 'Ijc3.aB-c_1.x9' });
});
