const REFRESH_INTERVAL_MS = 3000;
const REQUEST_TIMEOUT_MS = 10000;
const BAR_ANIMATION_MS = 300;

// The server's HTML by region id. The live DOM differs from it once its times are localised.
const regionSources = new Map();
// Incremented by each submission, so that a response to an earlier request is discarded.
let submissionCount = 0;
const latestSubmissions = new WeakMap();
let submissionQueue = Promise.resolve();

const getPage = () => document.getElementById('page');
const getForm = (root = document) => root.querySelector('#vote-form');
const getAnswerInputs = root => [...root.querySelectorAll('[name=slotIds], [name=isDeclined]')];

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
  const focusedId = document.activeElement.id;
  region.replaceChildren(...nextRegion.childNodes);
  document.getElementById(focusedId)?.focus({ preventScroll: true });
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
  const nextInputs = getAnswerInputs(nextForm);
  getForm().dataset.state = nextForm.dataset.state;
  getAnswerInputs(getForm()).forEach((input, index) => {
    input.checked = nextInputs[index].checked;
  });
}

function updatePage(nextPage, submittedForm) {
  if (nextPage.dataset.layout !== getPage().dataset.layout) {
    replacePage(nextPage);
  } else {
    getPage().dataset.url = nextPage.dataset.url;
    // A refresh keeps an unsaved selection and the feedback on it.
    nextPage
      .querySelectorAll(submittedForm ? '[data-region]' : '[data-region=""]')
      .forEach(replaceRegion);
    document.getElementById('app-link').href = nextPage.querySelector('#app-link').href;
    if (submittedForm === getForm() || ['new', 'saved'].includes(getForm()?.dataset.state)) {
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
      .querySelector('#page:not([data-layout=error])');
  } catch {
    return null;
  }
}

function submitForm(form, submitter) {
  const body = new URLSearchParams(new FormData(form));
  if (submitter?.name) {
    body.set(submitter.name, submitter.value);
  }
  const submissionIndex = ++submissionCount;
  latestSubmissions.set(form, submissionIndex);
  form.dataset.state = 'saving';
  // Submissions run in order, so the last tap is the one that the server keeps.
  submissionQueue = submissionQueue.then(async () => {
    const nextPage = await fetchPage(form.action, { method: 'POST', body, keepalive: true });
    if (submissionIndex !== latestSubmissions.get(form)) {
      return;
    }
    document.getElementById('network-error').hidden = Boolean(nextPage);
    if (nextPage) {
      updatePage(nextPage, form);
    } else {
      form.dataset.state = 'unsaved';
    }
  });
}

async function refreshPage() {
  const countBeforeRefresh = submissionCount;
  await submissionQueue;
  const { url } = getPage().dataset;
  if (document.hidden || !url) {
    return;
  }
  const nextPage = await fetchPage(url);
  if (nextPage && countBeforeRefresh === submissionCount) {
    updatePage(nextPage);
  }
}

document.addEventListener('change', ({ target }) => {
  const inputs = getAnswerInputs(document);
  if (!inputs.includes(target)) {
    return;
  }
  const { isDeclined } = target.form.elements;
  if (target !== isDeclined && document.getElementById('multiple-switch')?.checked) {
    isDeclined.checked = false;
  } else {
    // A tap on a checked answer withdraws a saved one, but confirms an unsaved one.
    const isChosen = target.checked || target.form.dataset.state !== 'saved';
    inputs.forEach(input => {
      input.checked = input === target && isChosen;
    });
  }
  submitForm(target.form);
});

document.addEventListener('input', ({ target }) => {
  if (target.name === 'displayName' && target.form.dataset.state === 'saved') {
    target.form.dataset.state = 'unsaved';
  }
});

document.addEventListener('submit', event => {
  event.preventDefault();
  document.querySelector('input:focus')?.blur();
  if (event.target.dataset.state !== 'new') {
    submitForm(event.target, event.submitter);
  }
});

document.addEventListener('visibilitychange', refreshPage);
setInterval(refreshPage, REFRESH_INTERVAL_MS);
recordRegions(getPage());
localiseTimes();
