import { Banner } from '../../../components';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useGroup } from '../../../hooks/account/useGroup';
import { useSeniorDevice } from '../../../hooks/care/useSeniorDevice';

/** The senior's device reads any text with the voice of its own language, and translates nothing. */
export default function ReadingLanguageNotice() {
  const { language, translate } = useLocale();
  const { isSenior } = useSession();
  const { senior } = useGroup();
  const { remoteSettings } = useSeniorDevice();
  const seniorLanguage = remoteSettings?.values.language ?? senior?.language;
  if (isSenior || !senior || !seniorLanguage || seniorLanguage === language) return null;

  return (
    <Banner
      tone="accent"
      icon="language"
      message={translate(`stories.details.readingLanguage.${seniorLanguage}`, {
        name: senior.displayName,
      })}
    />
  );
}
