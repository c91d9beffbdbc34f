import { useLocale } from '../../../context/LocaleContext';
import { useStoryActions } from '../../../hooks/stories/useStoryActions';
import { useAsyncAction } from '../../../hooks/ui/useAsyncAction';
import { useConfirmedAction } from '../../../hooks/ui/useConfirmedAction';
import FailedFileList from '../../albums/upload/FailedFileList';
import WriteFailureNotice from '../../sync/WriteFailureNotice';

// The codes whose general message would not tell the author what happened to the story's files.
const REJECTION_KEYS = { media_missing: 'mediaDeleted', not_found: 'albumDeleted' };

function listRejectedFiles({ recording, slides, rejectedMediaIds }, translate) {
  const slideFiles = slides.flatMap(({ mediaItem, caption, recording: slideRecording }, index) => {
    const number = index + 1;
    const name =
      mediaItem.fileName || caption || translate(`stories.itemNames.${mediaItem.kind}`, { number });
    return [
      { mediaItem, name },
      { mediaItem: slideRecording, name: translate('stories.status.slideRecording', { number }) },
    ];
  });
  const rejectedIds = new Set(rejectedMediaIds);
  return [
    { mediaItem: recording, name: translate('stories.recorder.title') },
    ...slideFiles,
  ].filter(({ mediaItem }) => rejectedIds.has(mediaItem?.id));
}

/** Why the server rejected an element of useStories() or its files, and the recovery actions. */
export default function FailedStatus({ story }) {
  const { translate, describeError } = useLocale();
  const { retryStory, omitRejectedMedia, discardStoryWrite } = useStoryActions();
  const { id, syncError, rejectedMediaIds } = story;
  const count = rejectedMediaIds.length;

  const [retryWrite] = useAsyncAction(() => retryStory(id));
  const [omitMedia] = useAsyncAction(() => omitRejectedMedia(story));
  const [discardWrite] = useConfirmedAction(
    {
      title: translate('stories.status.discardTitle'),
      message: translate('stories.status.discardMessage'),
      confirmLabel: translate('stories.discard'),
      isDestructive: true,
    },
    () => discardStoryWrite(id),
  );

  const messageKey = (count > 0 && REJECTION_KEYS[syncError.code]) || 'rejected';
  const reason = describeError(syncError);
  const retryAction = { label: translate('common.retry'), onPress: retryWrite };
  const omitAction = {
    label: translate('stories.status.omitMedia', { count }),
    onPress: omitMedia,
  };
  // A retry cannot succeed for deleted media, so omitAction replaces retryAction.
  const isMediaDeleted = messageKey === 'mediaDeleted';

  return (
    <>
      {count > 0 && <FailedFileList files={listRejectedFiles(story, translate)} />}
      <WriteFailureNotice
        error={syncError}
        message={translate(`stories.status.${messageKey}`, { count, reason })}
        retryAction={isMediaDeleted ? omitAction : retryAction}
        discardAction={{ label: translate('stories.discard'), onPress: discardWrite }}
        remedyAction={count > 0 && !isMediaDeleted && omitAction}
      />
    </>
  );
}
