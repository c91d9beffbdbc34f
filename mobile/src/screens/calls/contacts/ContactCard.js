import { StyleSheet, View } from 'react-native';
import { BasePressable, IconText, ScaledText, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useStartCall } from '../../../hooks/calls/useStartCall';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { spacing } from '../../../theme';
import { capitalizeFirstLetter } from '../../../utils/text';
import MemberAvatar from '../../shared/MemberAvatar';
import CallButtons from '../CallButtons';

const AVATAR_SIZES = { senior: 116, family: 64 };

/** A member's face and name, which start a video call, above the call buttons. */
export default function ContactCard({ member, hasMissedCall, style }) {
  const { translate, describeRelationship } = useLocale();
  const { isSenior } = useSession();
  const { shouldStack } = useLayout();
  const startCall = useStartCall();
  const [textSize, handleTextLayout] = useMeasuredSize();
  const relationship =
    isSenior &&
    member.relationship &&
    capitalizeFirstLetter(describeRelationship(member.relationship));
  const missedText = hasMissedCall && translate('calls.history.missed');

  return (
    <SurfaceCard style={style}>
      <BasePressable
        label={[
          translate('calls.callMember', { name: member.displayName }),
          relationship,
          missedText,
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => startCall(member, 'video')}
        style={[styles.identity, !shouldStack && styles.row]}
      >
        <MemberAvatar
          member={member}
          size={AVATAR_SIZES[isSenior ? 'senior' : 'family']}
          hasRing={isSenior}
        />
        <View onLayout={handleTextLayout} style={!shouldStack && styles.text}>
          <ScaledText variant={isSenior ? 'title' : 'heading'} availableWidth={textSize.width}>
            {member.displayName}
          </ScaledText>
          {relationship ? (
            <ScaledText color="secondaryText" availableWidth={textSize.width}>
              {relationship}
            </ScaledText>
          ) : null}
          {missedText ? (
            <IconText icon="call" color="dangerText" weight="medium">
              {missedText}
            </IconText>
          ) : null}
        </View>
      </BasePressable>
      <CallButtons member={member} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, columnGap: spacing.lg, rowGap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
