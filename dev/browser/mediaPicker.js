// A desktop system may not know these extensions as images.
const PHOTO_TYPES = 'image/*,.heic,.heif,.hif,.avif,.dng,.nef,.cr2,.arw,.pef';

function chooseFiles({ allowsMultiple = false, includesVideos = false, capture }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      capture,
      multiple: allowsMultiple,
      accept: includesVideos ? `${PHOTO_TYPES},video/*` : PHOTO_TYPES,
    });

    function handleClose() {
      input.remove();
      resolve([...input.files]);
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

/** Resolves with a size of 0 by 0 for a format that the browser cannot decode. */
function readMetadata(uri, kind) {
  return new Promise((resolve) => {
    const element = document.createElement(kind === 'video' ? 'video' : 'img');
    const resolveMetadata = () =>
      resolve({
        width: element.videoWidth ?? element.naturalWidth,
        height: element.videoHeight ?? element.naturalHeight,
        durationMs: Number.isFinite(element.duration) ? Math.round(element.duration * 1000) : null,
      });
    ['load', 'loadedmetadata', 'error'].forEach((eventName) =>
      element.addEventListener(eventName, resolveMetadata),
    );
    element.src = uri;
  });
}

async function buildPickedFile(file) {
  const uri = URL.createObjectURL(file);
  const kind = file.type.startsWith('video/') ? 'video' : 'photo';
  const mimeType = file.type || 'application/octet-stream';
  const metadata = await readMetadata(uri, kind);
  return { uri, fileName: file.name, mimeType, byteSize: file.size, kind, ...metadata };
}

const pickMedia = async (options) => Promise.all((await chooseFiles(options)).map(buildPickedFile));

// expo-image-picker's web build rejects a whole selection when one file has an unknown type.
export const browserMediaPicker = {
  pickMedia,
  // A phone's browser opens its camera, and a desktop's a file chooser.
  captureMedia: () => pickMedia({ includesVideos: true, capture: 'environment' }),
};
