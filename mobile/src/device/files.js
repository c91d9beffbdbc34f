import { Directory, File, Paths, UploadType } from 'expo-file-system';
import BackupExclusion from '../../modules/backup-exclusion';
import { logWarning } from '../utils/logWarning';
import { mapInTimeSlices } from '../utils/taskScheduling';

const STAGING_DIRECTORY = 'staging';

/**
 * `uri` is valid for this launch only, because iOS moves the app's container: persist `path`.
 * @typedef {{name: string, path: string, uri: string, byteSize: number}} FileEntry
 */

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

// An overwriting move deletes its destination first. Writes move through this file, so that a
// complete version exists if the app is killed between the two steps.
const getRecoveryFile = (path) => getFile(`${path}.recovery`);

function buildFileEntry(path, file = getFile(path)) {
  return { name: file.name, path, uri: file.uri, byteSize: file.size };
}

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Sends a multipart POST with the part `file`. An HTTP error resolves like any other response. */
async function uploadFile({ url, path, mimeType, fields, headers, onProgress, signal }) {
  const file = getFile(path);
  if (!file.exists) {
    throw Object.assign(new Error(`No file exists at path ${path}`), { code: 'file_missing' });
  }
  const { status, body } = await file.upload(url, {
    uploadType: UploadType.MULTIPART,
    // On iOS it survives the screen locking, and waits for a network instead of reporting an error.
    sessionType: 'background',
    fieldName: 'file',
    mimeType,
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  return { status, body };
}

/** Paths are relative to the document directory. A file appears only once it is complete. */
export function createFiles() {
  let stagedFileCount = 0;
  deleteIfPresent(getDirectory(STAGING_DIRECTORY));
  // Downloaded media alone can exceed the free iCloud quota, which would stop the device's backups.
  BackupExclusion?.excludeDirectory(Paths.document.uri).catch((error) =>
    logWarning('Excluding the document directory from backups failed', error),
  );

  async function writeAtomically(path, writeStagedFile) {
    stagedFileCount += 1;
    const stagedPath = `${STAGING_DIRECTORY}/${stagedFileCount}`;
    createParentDirectory(getFile(stagedPath));
    try {
      await writeStagedFile(getFile(stagedPath));
      createParentDirectory(getFile(path));
      getFile(stagedPath).moveSync(getRecoveryFile(path), { overwrite: true });
      getRecoveryFile(path).moveSync(getFile(path), { overwrite: true });
    } finally {
      deleteIfPresent(getFile(stagedPath));
    }
    return buildFileEntry(path);
  }

  return {
    /** Resolves with null when the file does not exist. */
    async readText(path) {
      const file = [getFile(path), getRecoveryFile(path)].find((candidate) => candidate.exists);
      return file ? file.text() : null;
    },

    async writeText(path, text) {
      await writeAtomically(path, (stagedFile) => stagedFile.write(text));
    },

    /** @returns {Promise<FileEntry>} A copy of the file at `sourceUri`. */
    importFile: (sourceUri, path) =>
      writeAtomically(path, (stagedFile) => new File(sourceUri).copy(stagedFile)),

    /** @returns {Promise<FileEntry>} Rejects on a network error or an HTTP error. */
    downloadFile: (url, path, { signal } = {}) =>
      writeAtomically(path, (stagedFile) => File.downloadFileAsync(url, stagedFile, { signal })),

    uploadFile,

    /** @returns {Promise<FileEntry | null>} */
    findFile: async (path) => (getFile(path).exists ? buildFileEntry(path) : null),

    /**
     * Each file's size is a synchronous native call. With isTimeSliced, the listing takes longer but
     * lets other tasks run between those calls.
     * @returns {Promise<FileEntry[]>} The files directly inside `directoryPath`.
     */
    async listFiles(directoryPath, { isTimeSliced = false } = {}) {
      const directory = getDirectory(directoryPath);
      const files = (directory.exists ? directory.list() : []).filter(
        (child) => child instanceof File,
      );
      const buildEntry = (file) => buildFileEntry(`${directoryPath}/${file.name}`, file);
      return isTimeSliced ? mapInTimeSlices(files, buildEntry) : files.map(buildEntry);
    },

    deleteFile: async (path) => [getRecoveryFile(path), getFile(path)].forEach(deleteIfPresent),
    deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
    getAvailableByteCount: async () => Paths.availableDiskSpace,
  };
}
