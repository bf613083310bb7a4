import { API_URL } from '../../e2e/support/addresses';
import { captureState } from './capture';

/**
 * Restarts the app without its cache and leaves each request whose path matches `pathPattern`
 * unanswered. Returns a function that captures the current screen as `<name>-loading`, fails the
 * requests and captures it as `<name>-error`.
 */
export async function startOutage(app, pathPattern) {
  const stalledRoutes = [];
  let isFailing = false;
  await app.route(
    url => url.origin === API_URL && pathPattern.test(url.pathname),
    route => (isFailing ? route.abort() : stalledRoutes.push(route)),
  );
  await app.addInitScript(() => localStorage.removeItem('queryCache'));
  await app.reload();

  return async function captureLoadingAndError(name) {
    await captureState(app, `${name}-loading`, { isLoading: true });
    isFailing = true;
    await Promise.all(stalledRoutes.splice(0).map(route => route.abort()));
    await captureState(app, `${name}-error`);
    isFailing = false;
  };
}
