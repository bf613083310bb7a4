import { NativeModules } from 'react-native';

// The libraries' JavaScript runs and validates the options. Only their native modules are fakes.
NativeModules.RNAppAuth = { authorize: jest.fn() };
NativeModules.RNAppleAuthModule = {
  performRequest: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
jest.mock('./buildConfiguration');

const { readGoogleClientId } = require('./buildConfiguration');
const { identity } = require('./identity');

const { authorize } = NativeModules.RNAppAuth;
const { performRequest } = NativeModules.RNAppleAuthModule;
const signIn = provider => identity.signIn(provider, { nonce: 'nonce-1' });

beforeEach(() => {
  NativeModules.RNAppleAuthModule.isSupported = true;
  readGoogleClientId.mockReturnValue('client-1');
});

describe('Google', () => {
  const IOS_ERROR = { code: 'authentication_failed', domain: 'org.openid.appauth.general' };

  it('is not offered without a client id', () => {
    readGoogleClientId.mockReturnValue(undefined);

    expect(identity.providers).toEqual(['apple']);
  });

  it('yields the ID token only', async () => {
    authorize.mockResolvedValue({ idToken: 'id-1', accessToken: 'access-1' });

    expect(await signIn('google')).toEqual({ idToken: 'id-1' });
  });

  it('receives the nonce', async () => {
    authorize.mockResolvedValue({ idToken: 'id-1' });

    await signIn('google');

    expect(authorize.mock.lastCall).toContainEqual({ nonce: 'nonce-1', prompt: 'select_account' });
  });

  it.each([
    [
      'a closed browser on Android',
      { code: 'authentication_error', message: 'User cancelled flow' },
    ],
    [
      'a closed browser on iOS',
      { ...IOS_ERROR, message: '(org.openid.appauth.general erreur -3.)' },
    ],
    ['refused consent', { code: 'access_denied', message: 'access_denied' }],
  ])('resolves to null after %s', async (_, error) => {
    authorize.mockRejectedValue(error);

    expect(await signIn('google')).toBeNull();
  });

  it('rejects after a network failure', async () => {
    authorize.mockRejectedValue({
      ...IOS_ERROR,
      message: '(org.openid.appauth.general error -5.)',
    });

    await expect(signIn('google')).rejects.toMatchObject({ code: 'authentication_failed' });
  });
});

describe('Apple', () => {
  const CREDENTIAL = { identityToken: 'id-1', authorizationCode: 'code-1' };

  it('is not offered on an unsupported platform', () => {
    NativeModules.RNAppleAuthModule.isSupported = false;

    expect(identity.providers).toEqual(['google']);
  });

  it('yields the name at the first authorisation', async () => {
    performRequest.mockResolvedValue({
      ...CREDENTIAL,
      fullName: { givenName: 'Léa', familyName: 'Martin' },
    });

    expect(await signIn('apple')).toEqual({
      idToken: 'id-1',
      authorizationCode: 'code-1',
      displayName: 'Léa Martin',
    });
  });

  it('yields no name at a later authorisation', async () => {
    performRequest.mockResolvedValue({
      ...CREDENTIAL,
      fullName: { givenName: null, familyName: null },
    });

    expect(await signIn('apple')).toEqual({ idToken: 'id-1', authorizationCode: 'code-1' });
  });

  it('receives the nonce unhashed', async () => {
    performRequest.mockResolvedValue(CREDENTIAL);

    await signIn('apple');

    expect(performRequest.mock.lastCall[0].nonce).toBe('nonce-1');
  });

  it('resolves to null if cancelled', async () => {
    performRequest.mockRejectedValue({ code: '1001' });

    expect(await signIn('apple')).toBeNull();
  });

  it('rejects after a failure', async () => {
    performRequest.mockRejectedValue({ code: '1004' });

    await expect(signIn('apple')).rejects.toEqual({ code: '1004' });
  });
});
