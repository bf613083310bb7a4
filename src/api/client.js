import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

let token = null;
let handleTokenRefusal = null;

/** The HTTP client. Its requests resolve to the response body. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

apiClient.interceptors.request.use(
  config => {
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  },
  null,
  // A request carries the token that was current when it was made.
  { synchronous: true },
);

apiClient.interceptors.response.use(
  response => response.data,
  error => {
    // A late response to an earlier login must not end the current one.
    if (
      error.response?.status === 401 &&
      error.config.headers.Authorization === `Bearer ${token}`
    ) {
      handleTokenRefusal();
    }
    throw error;
  },
);

export function configureApiClient({ baseUrl, onTokenRefused }) {
  apiClient.defaults.baseURL = baseUrl;
  handleTokenRefusal = onTokenRefused;
}

export function getApiBaseUrl() {
  return apiClient.defaults.baseURL;
}

export function getApiToken() {
  return token;
}

export function setApiToken(nextToken) {
  token = nextToken;
}
