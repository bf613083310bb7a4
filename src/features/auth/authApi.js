/** @import { AuthResponse, LoginRequest, RegisterRequest } from '../../api/schema' */
import { apiClient } from '../../api/client';

/** @type {(body: RegisterRequest) => Promise<AuthResponse>} */
export const registerUser = body => apiClient.post('/auth/register', body);

/** @type {(body: LoginRequest) => Promise<AuthResponse>} */
export const logInUser = body => apiClient.post('/auth/login', body);

/** @type {() => Promise<void>} */
export const logOutUser = () => apiClient.post('/auth/logout');
