/** Returns a promise and the functions that settle it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
