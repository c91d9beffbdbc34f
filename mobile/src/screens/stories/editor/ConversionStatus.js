import { FieldError, IconText } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useDraftSelector } from '../../../hooks/stories/editor/useEditorDraft';

/** Says that a slide's video is being converted, or why that failed. */
export default function ConversionStatus({ slideKey }) {
  const { translate, describeError } = useLocale();
  const mediaItem = useDraftSelector((draft) => draft.slidesByKey[slideKey]?.mediaItem);
  if (mediaItem?.uploadState === 'failed') {
    return <FieldError message={describeError({ code: mediaItem.failureCode })} />;
  }
  if (mediaItem?.uploadState !== 'uploading') return null;
  return (
    <IconText icon="film">{translate('stories.status.videoConverting', { count: 1 })}</IconText>
  );
}
