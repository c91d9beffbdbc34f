import { canRetryUpload, getItemStatus } from '../../../src/utils/albums/itemStatus';

const path = 'account/media/1.original.jpg';

test.each([
  [{ uploadState: 'done' }, null],
  [{ uploadState: 'queued', path }, 'queued'],
  [{ uploadState: 'failed', path }, 'uploadFailed'],
  [{ uploadState: 'uploading' }, 'converting'],
  [{ uploadState: 'failed' }, 'conversionFailed'],
  [{ uploadState: 'done', syncError: { code: 'media_in_use' } }, 'removalFailed'],
])('the status of %j is %s', (mediaItem, expectedStatus) => {
  expect(getItemStatus(mediaItem)).toBe(expectedStatus);
});

test.each([
  [{ path, failureCode: 'storage_quota_exceeded' }, true],
  [{ path, failureCode: 'media_corrupt' }, false],
  [{ failureCode: 'device_storage_full' }, false],
])('canRetryUpload of the failed upload %j is %s', (upload, expectedResult) => {
  expect(canRetryUpload({ uploadState: 'failed', ...upload })).toBe(expectedResult);
});
