/** @import { QueueEntry } from './queueSlice' */
import { onlineManager } from '@tanstack/react-query';

import { isRetryableError } from '../api/errors';
import { entryRemoved, getPartitionKey, selectPendingEntries } from './queueSlice';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10000;

/**
 * @typedef {object} QueueHandler `context` is `{ dispatch, queryClient, services, signal }`.
 * @property {(entry: QueueEntry, context: object) => Promise<object>} send
 * @property {(response: object, context: object) => void} onSuccess
 * @property {(error: Error, entry: QueueEntry, context: object) => void} onFinalFailure
 *   Must remove the entry or set its `errorCode`.
 */

/**
 * Sends the store's queue entries with `handlers`, a `QueueHandler` by entry type.
 * Returns a function that stops the worker.
 */
export function startQueueWorker({ store, persistor, queryClient, services, handlers }) {
  // The current entry of each partition, which is either in flight or waiting for `retryTimer`.
  const jobs = new Map();
  let isStopped = false;

  const listPendingEntries = () => (isStopped ? [] : selectPendingEntries(store.getState()));
  const findEntry = job => listPendingEntries().find(entry => entry.id === job.entryId);

  /** Resolves to true if the entry needs another attempt. Sign-out can remove it at any `await`. */
  async function attemptDelivery(job) {
    await persistor.flush();
    const entry = findEntry(job);
    if (!entry || !onlineManager.isOnline()) {
      return false;
    }
    const handler = handlers[entry.type];
    const { signal } = job.controller;
    const context = { dispatch: store.dispatch, queryClient, services, signal };
    let response;
    try {
      response = await handler.send(entry, context);
    } catch (error) {
      if (findEntry(job) && !isRetryableError(error)) {
        handler.onFinalFailure(error, entry, context);
      }
      return Boolean(findEntry(job));
    }
    if (findEntry(job)) {
      handler.onSuccess(response, context);
      store.dispatch(entryRemoved(entry.id));
    }
    return false;
  }

  async function runJob(job) {
    clearTimeout(job.retryTimer);
    job.retryTimer = null;
    if (await attemptDelivery(job)) {
      job.retryTimer = setTimeout(() => runJob(job), job.retryDelayMs);
      job.retryDelayMs = Math.min(2 * job.retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      jobs.delete(job.partitionKey);
      updateJobs();
    }
  }

  function skipRetryDelay(job) {
    if (job.retryTimer) {
      runJob(job);
    }
  }

  function updateJobs() {
    for (const job of jobs.values()) {
      if (!findEntry(job)) {
        job.controller.abort();
        skipRetryDelay(job);
      }
    }
    for (const entry of listPendingEntries()) {
      const partitionKey = getPartitionKey(entry);
      if (onlineManager.isOnline() && !jobs.has(partitionKey)) {
        const job = {
          partitionKey,
          entryId: entry.id,
          controller: new AbortController(),
          retryDelayMs: INITIAL_RETRY_DELAY_MS,
        };
        jobs.set(partitionKey, job);
        runJob(job);
      }
    }
  }

  const unsubscribeFromStore = store.subscribe(updateJobs);
  const unsubscribeFromNetwork = onlineManager.subscribe(() => {
    jobs.forEach(skipRetryDelay);
    updateJobs();
  });
  updateJobs();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    isStopped = true;
    updateJobs();
  };
}
