import { readApiBaseUrl } from './buildConfiguration';

it('rejects an empty address', () => {
  expect(() => readApiBaseUrl('')).toThrow('API_BASE_URL was not set');
});

it('accepts HTTP in a debug build', () => {
  expect(readApiBaseUrl('http://192.168.1.20:8000')).toBe('http://192.168.1.20:8000');
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));
  afterEach(() => jest.restoreAllMocks());

  it('accepts HTTPS', () => {
    expect(readApiBaseUrl('https://example.com')).toBe('https://example.com');
  });

  it('rejects HTTP', () => {
    expect(() => readApiBaseUrl('http://example.com')).toThrow('must use HTTPS');
  });
});
