import { appleAuth } from '@invertase/react-native-apple-authentication';
import { authorize } from 'react-native-app-auth';

import { readGoogleClientId } from './buildConfiguration';

// Google accepts the application id as the redirect scheme of iOS and Android clients.
const GOOGLE_REDIRECT_URL = 'app.thirdhalf:/oauth2redirect';

/** AppAuth has no code for a closed browser. The iOS message is localised and contains -3. */
function isGoogleCancellation({ code, domain, message }) {
  return (
    code === 'access_denied' ||
    message === 'User cancelled flow' ||
    (domain === 'org.openid.appauth.general' && /-3\b/.test(message))
  );
}

async function signInWithGoogle(nonce) {
  const { idToken } = await authorize({
    issuer: 'https://accounts.google.com',
    clientId: readGoogleClientId(),
    redirectUrl: GOOGLE_REDIRECT_URL,
    scopes: ['openid', 'email', 'profile'],
    additionalParameters: { nonce, prompt: 'select_account' },
  });
  return { idToken };
}

async function signInWithApple(nonce) {
  // The library sends the SHA-256 digest of `nonce` to Apple.
  const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    nonce,
  });
  // Apple sends the name at the first authorisation only.
  const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
  return { idToken: identityToken, authorizationCode, displayName: displayName || undefined };
}

const PROVIDERS = {
  apple: {
    isAvailable: () => appleAuth.isSupported,
    isCancellation: error => error.code === appleAuth.Error.CANCELED,
    signIn: signInWithApple,
  },
  google: {
    isAvailable: () => Boolean(readGoogleClientId()),
    isCancellation: isGoogleCancellation,
    signIn: signInWithGoogle,
  },
};

export const identity = {
  get providers() {
    return Object.keys(PROVIDERS).filter(name => PROVIDERS[name].isAvailable());
  },

  /** Resolves to `{idToken, authorizationCode?, displayName?}`, or to null if cancelled. */
  async signIn(providerName, { nonce }) {
    const provider = PROVIDERS[providerName];
    try {
      return await provider.signIn(nonce);
    } catch (error) {
      if (provider.isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
