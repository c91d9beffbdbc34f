import { CollageHeading, ExplanationRows, IconText, ScreenFrame } from '../../components';
import { useLocale } from '../../context/LocaleContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { usePrivacyActions } from '../../hooks/privacy/usePrivacyActions';
import OfflineBanner from '../shared/OfflineBanner';
import OnlineActionButton from '../shared/OnlineActionButton';

const CONTENT_ICONS = { originals: 'images', recordings: 'mic', text: 'document-text' };

export default function ExportScreen() {
  const { translate } = useLocale();
  const showSnackbar = useSnackbar();
  const { downloadExport } = usePrivacyActions();

  async function startDownload() {
    await downloadExport();
    showSnackbar({ message: translate('privacy.export.started') });
  }

  const footer = (
    <OnlineActionButton
      icon="download"
      label={translate('privacy.export.action')}
      action={startDownload}
    />
  );

  return (
    <ScreenFrame title={translate('privacy.export.title')} footer={footer}>
      <OfflineBanner message={translate('plans.offline')} />
      <CollageHeading
        title={translate('privacy.export.headline')}
        subtitle={translate('privacy.export.introduction')}
      />
      <ExplanationRows scope="privacy.export.contents" icons={CONTENT_ICONS} />
      <IconText icon="wifi">{translate('privacy.export.sizeNote')}</IconText>
    </ScreenFrame>
  );
}
