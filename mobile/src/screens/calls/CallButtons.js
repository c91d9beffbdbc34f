import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Button } from '../../components';
import { useAppNavigation } from '../../context/AppNavigationContext';
import { useLocale } from '../../context/LocaleContext';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { usePlanGate } from '../../hooks/plans/usePlanGate';
import { spacing } from '../../theme';

/** Voice and Video for member, and Watch together when member is the senior. */
export default function CallButtons({ member }) {
  const { translate } = useLocale();
  const { openRoute } = useAppNavigation();
  const { requirePlan } = usePlanGate();
  const startCall = useStartCall();
  const name = member.displayName;

  return (
    <View style={styles.buttons}>
      <AdaptiveRow gap={spacing.sm}>
        <Button
          variant="tinted"
          shape="compact"
          icon="call"
          label={translate('calls.voice')}
          aria-label={translate('calls.voiceCallTo', { name })}
          onPress={() => startCall(member, 'voice')}
        />
        <Button
          variant="tinted"
          shape="compact"
          icon="videocam"
          label={translate('calls.video')}
          aria-label={translate('calls.videoCallTo', { name })}
          onPress={() => startCall(member, 'video')}
        />
      </AdaptiveRow>
      {member.role === 'senior' && (
        <Button
          icon="images"
          label={translate('calls.guided.title')}
          onPress={() => requirePlan() && openRoute('GuidedStoryPicker', { member })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});
