const REFRESH_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 10000;
const BAR_ANIMATION_MS = 300;

// The server's HTML by region id. The live DOM differs from it once its times are localised.
const regionSources = new Map();
// Incremented by each submission, so that a response to an earlier request is discarded.
let submissionCount = 0;
let submissionQueue = Promise.resolve();

const getPage = () => document.getElementById('page');
const getForm = (root = document) => root.querySelector('#vote-form');
const getSlotInputs = root => [...root.querySelectorAll('[name=slotIds]')];

function recordRegions(page) {
  for (const region of page.querySelectorAll('[data-region]')) {
    regionSources.set(region.id, region.innerHTML);
  }
}

function localiseTimes() {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  if (hour12) {
    const format = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });
    for (const time of document.querySelectorAll('time')) {
      time.textContent = format.format(new Date(`2000-01-01T${time.dateTime}Z`));
    }
  }
  const zoneNote = document.getElementById('zone-note');
  if (zoneNote) {
    zoneNote.hidden = Object.entries(JSON.parse(zoneNote.dataset.offsets)).every(
      ([start, offsetMinutes]) => new Date(start).getTimezoneOffset() === -offsetMinutes,
    );
  }
}

function replaceRegion(nextRegion) {
  if (regionSources.get(nextRegion.id) === nextRegion.innerHTML) {
    return;
  }
  const region = document.getElementById(nextRegion.id);
  const previousWidth = region.querySelector('.bar-fill')?.style.width;
  regionSources.set(nextRegion.id, nextRegion.innerHTML);
  region.replaceChildren(...nextRegion.childNodes);
  if (!matchMedia('(prefers-reduced-motion)').matches) {
    region
      .querySelector('.bar-fill')
      ?.animate([{ width: previousWidth, offset: 0 }], BAR_ANIMATION_MS);
  }
}

function replacePage(nextPage) {
  const typedName = getForm()?.elements.displayName.value;
  recordRegions(nextPage);
  getPage().replaceWith(nextPage);
  if (typedName && getForm()) {
    getForm().elements.displayName.value = typedName;
  }
}

function copyFormState(nextForm) {
  const nextInputs = getSlotInputs(nextForm);
  getForm().dataset.state = nextForm.dataset.state;
  getSlotInputs(getForm()).forEach((input, index) => {
    input.checked = nextInputs[index].checked;
  });
}

function updatePage(nextPage, { isSubmission }) {
  if (nextPage.dataset.layout !== getPage().dataset.layout) {
    replacePage(nextPage);
  } else {
    // A refresh keeps an unsaved selection and the feedback on it.
    nextPage
      .querySelectorAll(isSubmission ? '[data-region]' : '[data-region=""]')
      .forEach(replaceRegion);
    if (isSubmission || getForm()?.dataset.state === 'saved') {
      copyFormState(getForm(nextPage));
    }
  }
  localiseTimes();
}

/** Resolves to the response's page element, or to null after a network or server failure. */
async function fetchPage(url, options) {
  try {
    const response = await fetch(url, {
      ...options,
      signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
    });
    return new DOMParser()
      .parseFromString(await response.text(), 'text/html')
      .getElementById('page');
  } catch {
    return null;
  }
}

function submitVotes(submitter) {
  const form = getForm();
  const body = new URLSearchParams(new FormData(form));
  if (submitter?.name) {
    body.set(submitter.name, submitter.value);
  }
  const submissionIndex = ++submissionCount;
  form.dataset.state = 'saving';
  // Submissions run in order, so the last tap is the one that the server keeps.
  submissionQueue = submissionQueue.then(async () => {
    const nextPage = await fetchPage(form.action, { method: 'POST', body, keepalive: true });
    if (submissionIndex !== submissionCount) {
      return;
    }
    if (nextPage) {
      updatePage(nextPage, { isSubmission: true });
    } else {
      form.dataset.state = 'failed';
    }
  });
}

async function refreshPage() {
  const { url } = getPage().dataset;
  if (document.hidden || !url || getForm()?.dataset.state === 'saving') {
    return;
  }
  const countBeforeRefresh = submissionCount;
  const nextPage = await fetchPage(url);
  if (nextPage && countBeforeRefresh === submissionCount) {
    updatePage(nextPage, { isSubmission: false });
  }
}

document.addEventListener('change', ({ target }) => {
  if (target.name !== 'slotIds') {
    return;
  }
  if (!document.getElementById('multiple-switch')?.checked) {
    // A tap on a checked slot withdraws a saved vote, but confirms an unsaved one.
    const isChosen = target.checked || target.form.dataset.state !== 'saved';
    getSlotInputs(target.form).forEach(input => {
      input.checked = input === target && isChosen;
    });
  }
  submitVotes();
});

document.addEventListener('input', ({ target }) => {
  if (target.name === 'displayName' && target.form.dataset.state === 'saved') {
    target.form.dataset.state = 'unsaved';
  }
});

document.addEventListener('submit', event => {
  event.preventDefault();
  document.activeElement.blur();
  if (event.target.dataset.state !== 'new') {
    submitVotes(event.submitter);
  }
});

document.addEventListener('visibilitychange', refreshPage);
setInterval(refreshPage, REFRESH_INTERVAL_MS);
recordRegions(getPage());
localiseTimes();
