import { EmptyState } from '../../components';
import { useLocale } from '../../context/LocaleContext';

export default function AwaitingReportState() {
  const { translate } = useLocale();
  return (
    <EmptyState
      icon="tablet-portrait"
      title={translate('care.status.noReportTitle')}
      message={translate('care.status.noReportMessage')}
    />
  );
}
