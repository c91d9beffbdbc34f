import { useLocale } from '../../context/LocaleContext';
import { useConversionRetry } from '../../hooks/media/useConversionRetry';
import OnlineActionButton from '../shared/OnlineActionButton';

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
