import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useServices } from '../../../context/ServicesContext';
import { useSession } from '../../../context/SessionContext';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { radius } from '../../../theme';
import { selectContentFit } from '../../../utils/imageFit';
import MemberAvatar from '../../shared/MemberAvatar';

const AVATAR_RATIO = 0.76;

/** The video of peer, or the self view without one. It shows the avatar while the camera is off. */
export default function VideoTile({ media, peer, isInset = false, style }) {
  const { VideoView } = useServices().callMedia;
  const { translate } = useLocale();
  const { user } = useSession();
  const palette = usePalette();
  const [frameSize, handleLayout] = useMeasuredSize();
  const [videoSize, setVideoSize] = useState(null);
  const stream = peer ? media.remoteStream : media.localStream;
  const hasVideo =
    stream && (peer ? media.isRemoteCameraOn && media.isConnected : media.isCameraOn);
  const label = peer
    ? translate('calls.remoteVideo', { name: peer.displayName })
    : translate('calls.localVideo');
  const colors = { backgroundColor: palette.cardBackground, borderColor: palette.inputBorder };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.tile, colors, isInset && styles.inset, style]}
    >
      {hasVideo ? (
        <VideoView
          stream={stream}
          contentFit={isInset ? 'cover' : selectContentFit(videoSize, frameSize)}
          isMirrored={!peer && media.isFrontCamera}
          isInset={isInset}
          onSizeChange={setVideoSize}
        />
      ) : (
        frameSize.height > 0 && (
          <MemberAvatar
            member={peer ?? user}
            size={AVATAR_RATIO * Math.min(frameSize.width, frameSize.height)}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  inset: { borderRadius: radius.button, borderWidth: 2 },
});
