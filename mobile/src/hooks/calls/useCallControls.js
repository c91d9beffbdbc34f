import { useCallController } from '../../context/CallContext';
import { useLocale } from '../../context/LocaleContext';

function buildSwitchProps(isOn) {
  return { role: 'switch', 'aria-checked': isOn, variant: isOn ? 'tinted' : 'outline' };
}

/** Returns the button props of each in-call control. camera and flip are false without a camera. */
export function useCallControls({ isMuted, isSpeakerOn, hasCamera, isCameraOn }) {
  const { translate } = useLocale();
  const { setMuted, setCameraOn, setSpeakerOn, flipCamera } = useCallController();

  return {
    microphone: {
      ...buildSwitchProps(!isMuted),
      icon: isMuted ? 'mic-off' : 'mic',
      label: translate('calls.controls.microphone'),
      onPress: () => setMuted(!isMuted),
    },
    camera: hasCamera && {
      ...buildSwitchProps(isCameraOn),
      icon: isCameraOn ? 'videocam' : 'videocam-off',
      label: translate('calls.controls.camera'),
      onPress: () => setCameraOn(!isCameraOn),
    },
    flip: hasCamera && {
      icon: 'camera-reverse',
      label: translate('calls.controls.flip'),
      isDisabled: !isCameraOn,
      onPress: flipCamera,
    },
    speaker: {
      ...buildSwitchProps(isSpeakerOn),
      icon: isSpeakerOn ? 'volume-high' : 'volume-low',
      label: translate('calls.controls.speaker'),
      onPress: () => setSpeakerOn(!isSpeakerOn),
    },
  };
}
