import { useLocale } from '../../context/LocaleContext';
import { describeDifferences, ROW_DESCRIBERS } from '../../utils/conflicts/describeVersions';
import ComparisonCard, { useDiscardAction } from '../sync/ComparisonCard';

/** The remote changes that later changes on the device overrode. onChange({}) discards them. */
export default function OverriddenSettingsCard({ values, overriddenValues, onChange }) {
  const locale = useLocale();
  const { translate } = locale;
  const discardAction = useDiscardAction('local', () => onChange({}));
  const ownValues = { ...values, ...overriddenValues };
  const describeValues = (...rows) => describeDifferences('remoteSettings', ...rows, { locale });
  const ownLines = describeValues(ownValues, values);
  if (ownLines.length === 0) return null;

  return (
    <ComparisonCard
      icon={ROW_DESCRIBERS.remoteSettings.icon}
      title={translate('conflicts.overriddenSettings.title')}
      message={translate('conflicts.overriddenSettings.message')}
      versions={[
        { title: translate('conflicts.versions.local'), lines: ownLines },
        {
          title: translate('conflicts.versions.remote'),
          lines: describeValues(values, ownValues),
          isInUse: true,
        },
      ]}
      closeAction={discardAction}
      actions={[
        { label: translate('conflicts.use.local'), onPress: () => onChange(overriddenValues) },
      ]}
    />
  );
}
