import { apiClient } from '../../src/api/client';
import { createElement, showSystemDialog } from './systemDialog';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

export const identity = {
  providers: Object.keys(PROVIDER_NAMES),

  async signIn(provider, { nonce }) {
    const input = createElement('input', { type: 'email', ariaLabel: 'Account email' });
    const choice = await showSystemDialog({
      title: `Sign in with ${PROVIDER_NAMES[provider]}`,
      text: input,
      buttonLabels: ['Cancel', 'Continue'],
    });
    if (choice !== 'Continue') {
      return null;
    }
    return apiClient.post('/dev/identity-tokens', { provider, email: input.value, nonce });
  },
};
