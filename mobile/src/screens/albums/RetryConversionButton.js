import { OnlineActionButton } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useConversionRetry } from '../../hooks/media/useConversionRetry';

/** Converts a failed video again, from the file that the server kept. It sits in a Banner. */
export default function RetryConversionButton({ mediaItemId }) {
  const { translate } = useLocale();
  const retryConversion = useConversionRetry();
  return (
    <OnlineActionButton
      variant="surface"
      shape="compact"
      icon="refresh"
      label={translate('common.retry')}
      action={() => retryConversion(mediaItemId)}
    />
  );
}
