const DOCUMENT_URI = 'file:///documents/';
const DEFAULT_CAPACITY_BYTES = 64 * 1024 ** 3;

async function rejectTransfer({ url }) {
  throw new Error(`No transferHandler is set for url ${url}`);
}

function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw Object.assign(new Error('The transfer was aborted'), { name: 'AbortError' });
  }
}

/**
 * Stands in for `files`. `contents` maps each path to a string whose length is its byte size; an
 * imported file contains its source URI. Lower `capacityBytes` to fill the disk, and add to
 * `missingSourceUris` to make an import reject.
 *
 * `transferHandler` stands in for the network:
 * - `handleUpload({url, fields, headers, file: {name, mimeType, content}, onProgress, signal})`
 *   resolves with `{status, body}`.
 * - `handleDownload({url, signal})` resolves with `{status, body}`.
 */
export function createFilesStandIn({
  transferHandler = { handleUpload: rejectTransfer, handleDownload: rejectTransfer },
  capacityBytes = DEFAULT_CAPACITY_BYTES,
} = {}) {
  const contents = new Map();

  function buildFileEntry(path) {
    const name = path.split('/').pop();
    return { name, path, uri: DOCUMENT_URI + path, byteSize: contents.get(path).length };
  }

  function countAvailableBytes() {
    const usedBytes = [...contents.values()].reduce((sum, content) => sum + content.length, 0);
    return Math.max(0, files.capacityBytes - usedBytes);
  }

  function storeContent(path, content) {
    if (content.length > countAvailableBytes()) {
      throw new Error(`Cannot write path ${path}: no space left on device`);
    }
    contents.set(path, content);
    return buildFileEntry(path);
  }

  function listDescendantPaths(directory) {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const files = {
    contents,
    capacityBytes,
    transferHandler,
    missingSourceUris: new Set(),
    readText: async (path) => contents.get(path) ?? null,
    async writeText(path, text) {
      storeContent(path, text);
    },
    async importFile(sourceUri, path) {
      if (files.missingSourceUris.has(sourceUri)) {
        throw new Error(`No file exists at sourceUri ${sourceUri}`);
      }
      return storeContent(path, contents.get(sourceUri.replace(DOCUMENT_URI, '')) ?? sourceUri);
    },
    async downloadFile(url, path, { signal } = {}) {
      const { status, body } = await files.transferHandler.handleDownload({ url, signal });
      assertNotAborted(signal);
      if (status !== 200) {
        throw new Error(`Download to path ${path} failed with status ${status}`);
      }
      return storeContent(path, body);
    },
    async uploadFile({ path, mimeType, ...request }) {
      if (!contents.has(path)) {
        throw Object.assign(new Error(`No file exists at path ${path}`), { code: 'file_missing' });
      }
      const file = { name: buildFileEntry(path).name, mimeType, content: contents.get(path) };
      const response = await files.transferHandler.handleUpload({ ...request, file });
      assertNotAborted(request.signal);
      request.onProgress?.(1);
      return response;
    },
    findFile: async (path) => (contents.has(path) ? buildFileEntry(path) : null),
    listFiles: async (directory) =>
      listDescendantPaths(directory)
        .map(buildFileEntry)
        .filter((entry) => entry.path === `${directory}/${entry.name}`),
    async deleteFile(path) {
      contents.delete(path);
    },
    async deleteDirectory(directory) {
      listDescendantPaths(directory).forEach((path) => contents.delete(path));
    },
    getAvailableByteCount: async () => countAvailableBytes(),
  };
  return files;
}
