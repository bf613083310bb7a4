/** @import { Account, AuthResponse, EmailVerificationRequest, LoginRequest, NonceResponse, PasswordResetRequest, ProviderSignInRequest, RegisterRequest, ResetCodeRequest } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(body: RegisterRequest) => Promise<AuthResponse>} */
export const registerUser = body => apiClient.post('/auth/register', body);

/** @type {(body: LoginRequest) => Promise<AuthResponse>} */
export const logInUser = body => apiClient.post('/auth/login', body);

/** @type {() => Promise<void>} */
export const logOutUser = () => apiClient.post('/auth/logout');

/** @type {() => Promise<NonceResponse>} */
export const issueNonce = () => apiClient.post('/auth/nonce');

/** @type {(body: ProviderSignInRequest) => Promise<AuthResponse>} */
export const logInWithProvider = body => apiClient.post('/auth/provider-login', body);

/** @type {() => Promise<void>} */
export const sendVerificationCode = () => apiClient.post('/auth/email-verification/code');

/** @type {(body: EmailVerificationRequest) => Promise<Account>} */
export const verifyEmail = body => apiClient.post('/auth/email-verification', body);

/** @type {(body: ResetCodeRequest) => Promise<void>} */
export const sendResetCode = body => apiClient.post('/auth/password-reset/code', body);

/** @type {(body: PasswordResetRequest) => Promise<AuthResponse>} */
export const resetPassword = body => apiClient.post('/auth/password-reset', body);
