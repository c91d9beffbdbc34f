import { LinkRow, RowGroup, SwitchRow } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useGroup } from '../../hooks/account/useGroup';
import { useRecognition } from '../../hooks/prompts/useRecognition';
import { useDeviceSettings } from '../../hooks/settings/useDeviceSettings';
import { useHasCloudSources } from '../../hooks/stories/useCloudSources';
import { summarizeVoice } from '../../utils/prompts/voiceSummary';
import SpokenAnswersRow from './voice/SpokenAnswersRow';

export default function FeatureSettingRows() {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { user, isSenior } = useSession();
  const { findMember } = useGroup();
  const { settings, updateSettings } = useDeviceSettings();
  const hasCloudSources = useHasCloudSources();
  const voiceSummary = summarizeVoice(useRecognition());
  const autoAnswerNames = settings.autoAnswerUserIds.flatMap(
    (userId) => findMember(userId)?.displayName ?? [],
  );

  return (
    <RowGroup title={translate('settings.sections.device')}>
      <SwitchRow
        icon="chatbubble-ellipses"
        title={translate('settings.voice.title')}
        subtitle={translate('settings.voice.description')}
        value={settings.voiceEnabled}
        onChange={(voiceEnabled) => updateSettings({ voiceEnabled })}
      />
      {settings.voiceEnabled && <SpokenAnswersRow summary={voiceSummary} />}
      {isSenior && (
        <LinkRow
          icon="call"
          title={translate('care.autoAnswer.title')}
          subtitle={autoAnswerNames.join(', ') || translate('care.autoAnswer.off')}
          onPress={() => openRoute('AutoAnswer')}
        />
      )}
      {hasCloudSources && (
        <LinkRow
          icon="cloud"
          title={translate('stories.photoServices.title')}
          onPress={() => openRoute('PhotoServices')}
        />
      )}
      {isSenior && !user.isPaired && (
        <LinkRow
          icon="link"
          title={translate('settings.pairing.title')}
          onPress={() => openRoute('SeniorPairing')}
        />
      )}
    </RowGroup>
  );
}
