import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import { mapInTimeSlices } from 'veranda-mobile/src/utils/taskScheduling';

async function fetchBlob(url, signal) {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    throw new Error(`Download failed with status ${response.status}`);
  }
  return response.blob();
}

// fetch reports no upload progress.
function postForm({ url, form, headers = {}, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('Upload failed with a network error'));
    request.onabort = () => reject(new DOMException('The upload was aborted', 'AbortError'));
    request.onloadend = () => signal?.removeEventListener('abort', abortRequest);
    signal?.addEventListener('abort', abortRequest);
    request.send(form);
  });
}

/** Implements `files` as blobs in the IndexedDB database `databaseName`, keyed by path. */
export function createBrowserFiles(databaseName) {
  const store = createStore(databaseName, 'files');
  const urisByPath = new Map();

  function buildFileEntry(path, blob) {
    if (!urisByPath.has(path)) {
      urisByPath.set(path, URL.createObjectURL(blob));
    }
    return { name: path.split('/').pop(), path, uri: urisByPath.get(path), byteSize: blob.size };
  }

  function revokeUri(path) {
    URL.revokeObjectURL(urisByPath.get(path));
    urisByPath.delete(path);
  }

  async function storeBlob(path, blob) {
    await set(path, blob, store);
    revokeUri(path);
  }

  async function downloadFile(url, path, { signal } = {}) {
    await storeBlob(path, await fetchBlob(url, signal));
    return buildFileEntry(path, await get(path, store));
  }

  async function deletePaths(paths) {
    await delMany(paths, store);
    paths.forEach(revokeUri);
  }

  async function listDescendantPaths(directory) {
    return (await keys(store)).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readText: async (path) => (await get(path, store))?.text() ?? null,
    writeText: (path, text) => storeBlob(path, new Blob([text])),
    importFile: downloadFile,
    downloadFile,
    async uploadFile({ path, mimeType, fields = {}, ...request }) {
      const blob = await get(path, store);
      if (!blob) {
        throw Object.assign(new Error(`No file exists at path ${path}`), { code: 'file_missing' });
      }
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', new File([blob], path.split('/').pop(), { type: mimeType }));
      return postForm({ ...request, form });
    },
    async findFile(path) {
      const blob = await get(path, store);
      return blob ? buildFileEntry(path, blob) : null;
    },
    async listFiles(directory, { isTimeSliced = false } = {}) {
      const paths = (await listDescendantPaths(directory)).filter(
        (path) => path.lastIndexOf('/') === directory.length,
      );
      const blobs = await getMany(paths, store);
      // A file can be deleted between the two reads.
      const indexes = [...paths.keys()].filter((index) => blobs[index]);
      const buildEntry = (index) => buildFileEntry(paths[index], blobs[index]);
      return isTimeSliced ? mapInTimeSlices(indexes, buildEntry) : indexes.map(buildEntry);
    },
    deleteFile: (path) => deletePaths([path]),
    deleteDirectory: async (directory) => deletePaths(await listDescendantPaths(directory)),
    async getAvailableByteCount() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
