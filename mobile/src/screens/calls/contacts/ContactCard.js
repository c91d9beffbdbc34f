import { StyleSheet, View } from 'react-native';
import { BasePressable, IconText, ScaledText, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useStartCall } from '../../../hooks/calls/useStartCall';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';
import CallButtons from '../CallButtons';

const AVATAR_SIZE = 64;

/** On a family phone: a member's avatar and name, which start a video call, above the call buttons. */
export default function ContactCard({ member, hasMissedCall }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const startCall = useStartCall();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const callLabel = translate('calls.callMember', { name: member.displayName });
  const missedText = translate('calls.history.missed');

  return (
    <SurfaceCard>
      <BasePressable
        label={hasMissedCall ? `${callLabel}, ${missedText}` : callLabel}
        onPress={() => startCall(member, 'video')}
        style={[styles.identity, !shouldStack && styles.row]}
      >
        <MemberAvatar member={member} size={AVATAR_SIZE} />
        <View onLayout={handleTextLayout} style={!shouldStack && styles.text}>
          <ScaledText variant="heading" availableWidth={textSize.width}>
            {member.displayName}
          </ScaledText>
          {hasMissedCall && (
            <IconText icon="call" color="dangerText" weight="medium">
              {missedText}
            </IconText>
          )}
        </View>
      </BasePressable>
      <CallButtons member={member} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  identity: { columnGap: spacing.lg, rowGap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
