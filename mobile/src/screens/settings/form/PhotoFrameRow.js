import { SwitchRow } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';

/** onChange gets the changed setting. */
export default function PhotoFrameRow({ showsPhotoFrame, onChange }) {
  const { translate } = useLocale();
  return (
    <SwitchRow
      icon="images"
      title={translate('photoFrame.title')}
      subtitle={translate('photoFrame.description')}
      value={showsPhotoFrame}
      onChange={(value) => onChange({ showsPhotoFrame: value })}
    />
  );
}
