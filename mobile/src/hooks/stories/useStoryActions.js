import { useMemo } from 'react';
import { useDataRuntime } from '../../context/SessionContext';
import { importMediaFile } from '../../sync/media/uploadWrites';
import {
  deleteStory,
  discardStoryWrite,
  discardUploads,
  retryStory,
  saveStory,
} from '../../sync/stories/storyWrites';

/** Returns the story writes, which storyWrites.js documents. All of them work offline. */
export function useStoryActions() {
  const runtime = useDataRuntime();

  return useMemo(
    () => ({
      saveStory: (draft, options) => saveStory(runtime, draft, options),
      deleteStory: (storyId) => deleteStory(runtime, storyId),
      discardStoryWrite: (storyId) => discardStoryWrite(runtime, storyId),
      retryStory: (storyId) => retryStory(runtime, storyId),
      /** Sends an element of useStories() without its rejectedMediaIds. */
      omitRejectedMedia: (story) => discardUploads(runtime, story.rejectedMediaIds),
      /** Turns the result of audioRecorder.stopRecording into a draft's durable `recording`. */
      storeRecording: (recordedFile) =>
        importMediaFile(runtime, { ...recordedFile, kind: 'audio' }),
    }),
    [runtime],
  );
}
