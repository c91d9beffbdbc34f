import { fetchLink, postPhoto } from './requests.js';
import {
  appendRow,
  canRetry,
  getElement,
  isUnfinished,
  renderLink,
  renderLinkError,
  renderRow,
  renderSummary,
} from './view.js';

const MAX_CONCURRENT_UPLOADS = 2;
const UUID_BYTE_COUNT = 16;

/** Each is `{id, file, row, state, fraction, errorCode}`; state is queued, sending, sent or failed. */
const uploads = [];

/** crypto.randomUUID is missing when the page is served over plain HTTP on a home network. */
function generateId() {
  const bytes = crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

// The photos of one visit are one batch, so the server keeps them in the order of uploads.
const batchId = generateId();

function updateUpload(upload, changes) {
  renderRow(Object.assign(upload, changes));
}

async function sendUpload(upload) {
  updateUpload(upload, { state: 'sending', fraction: 0 });
  try {
    await postPhoto({
      ...upload,
      batchId,
      batchIndex: uploads.indexOf(upload),
      guestName: getElement('guest-name').value,
      onProgress: (fraction) => updateUpload(upload, { fraction }),
    });
    updateUpload(upload, { state: 'sent' });
  } catch (error) {
    updateUpload(upload, { state: 'failed', errorCode: error.code });
  }
  sendQueuedUploads();
}

function sendQueuedUploads() {
  const sendingCount = uploads.filter(({ state }) => state === 'sending').length;
  uploads
    .filter(({ state }) => state === 'queued')
    .slice(0, MAX_CONCURRENT_UPLOADS - sendingCount)
    .forEach(sendUpload);
  renderSummary(uploads);
}

function retryUploads(failedUploads) {
  failedUploads.forEach((upload) => updateUpload(upload, { state: 'queued' }));
  sendQueuedUploads();
}

function queueFiles(files, { maxPhotoByteSize }) {
  for (const file of files) {
    const upload = { id: generateId(), file, fraction: 0 };
    upload.row = appendRow(file, () => retryUploads([upload]));
    uploads.push(upload);
    const isTooLarge = file.size > maxPhotoByteSize;
    updateUpload(
      upload,
      isTooLarge ? { state: 'failed', errorCode: 'file_too_large' } : { state: 'queued' },
    );
  }
  sendQueuedUploads();
  getElement('pick').scrollIntoView();
}

function enableUploads(link) {
  const fileInput = getElement('files');
  fileInput.addEventListener('change', () => {
    if (fileInput.files.length > 0) queueFiles(fileInput.files, link);
    // Without this, choosing the same file again fires no event.
    fileInput.value = '';
  });
  getElement('pick').addEventListener('click', () => fileInput.click());
  getElement('retry-all').addEventListener('click', () => retryUploads(uploads.filter(canRetry)));
  window.addEventListener('beforeunload', (event) => {
    if (uploads.some(isUnfinished)) event.preventDefault();
  });
  renderLink(link);
}

getElement('language').addEventListener('click', ({ currentTarget }) => {
  location.search = new URLSearchParams({ language: currentTarget.lang });
});
getElement('reload').addEventListener('click', () => location.reload());
// Opening another link in the same tab changes only the fragment.
window.addEventListener('hashchange', () => location.reload());

fetchLink().then(enableUploads, (error) => renderLinkError(error.code));
