import { isRetryable } from './requests.js';

export const getElement = (id) => document.getElementById(id);

const text = JSON.parse(getElement('text').textContent);

function formatText(template, values) {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name) => values[name]);
}

function formatDate(date) {
  const { lang } = document.documentElement;
  const dateText = date.toLocaleDateString(lang, { day: 'numeric', month: 'long' });
  return lang === 'fr' ? dateText.replace(/^1\s/, '1er ') : dateText;
}

function describeError(errorCode) {
  return text.errors[errorCode] ?? text.errors.unknown;
}

/** Assigning the same text again would make a screen reader repeat a live region. */
function setText(id, value) {
  if (getElement(id).textContent !== value) getElement(id).textContent = value;
}

export const isUnfinished = ({ state }) => state === 'queued' || state === 'sending';
export const canRetry = ({ state, errorCode }) => state === 'failed' && isRetryable(errorCode);

export function renderLink(link) {
  setText('message', formatText(text.invitation, link));
  setText('review-note', formatText(text.reviewNote, link));
  setText(
    'expiry-note',
    formatText(text.expiryNote, { date: formatDate(new Date(link.expiresAt)) }),
  );
  getElement('content').hidden = false;
}

export function renderLinkError(errorCode) {
  setText('title', isRetryable(errorCode) ? text.loadErrorTitle : text.linkErrorTitle);
  setText('message', describeError(errorCode));
  getElement('reload').hidden = !isRetryable(errorCode);
}

export function appendRow(file, onRetry) {
  const row = getElement('row').content.firstElementChild.cloneNode(true);
  const image = row.querySelector('img');
  // The browser cannot decode every format that the server accepts, such as HEIC.
  image.addEventListener('error', () => image.remove());
  image.src = URL.createObjectURL(file);
  row.querySelector('.file-name').textContent = file.name;
  row.querySelector('progress').setAttribute('aria-label', file.name);
  const retryButton = row.querySelector('button');
  retryButton.setAttribute('aria-label', formatText(text.retryLabel, { fileName: file.name }));
  retryButton.addEventListener('click', onRetry);
  getElement('rows').append(row);
  return row;
}

export function renderRow(upload) {
  const { row, state, fraction, errorCode } = upload;
  row.dataset.state = state;
  row.querySelector('.state').textContent =
    state === 'failed'
      ? describeError(errorCode)
      : formatText(text.states[state], { percentage: Math.floor(fraction * 100) });
  Object.assign(row.querySelector('progress'), { value: fraction, hidden: state !== 'sending' });
  row.querySelector('button').hidden = !canRetry(upload);
}

export function renderSummary(uploads) {
  const sentCount = uploads.filter(({ state }) => state === 'sent').length;
  const finalState = sentCount === uploads.length ? 'sent' : 'failed';
  const batchState = uploads.some(isUnfinished) ? 'sending' : finalState;
  setText('summary', formatText(text.summary, { sentCount, totalCount: uploads.length }));
  setText('hint', text.hints[batchState]);
  setText('pick', text.pickMore);
  getElement('hint').dataset.state = batchState;
  getElement('retry-all').hidden = uploads.filter(canRetry).length < 2;
  getElement('uploads').hidden = false;
}
