import { StyleSheet, View } from 'react-native';
import { Icon, ScaledText, SurfaceCard } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { usePalette } from '../../../context/PaletteContext';
import { useDescribeCallTime } from '../../../hooks/calls/useDescribeCallTime';
import { estimateTextWidth, fontFamilies, radius, spacing } from '../../../theme';
import MemberAvatar from '../../shared/MemberAvatar';
import { BADGE_CLEARANCE, resolveCardText } from './avatarGrid';

// The width of the button's padding, icon and gap.
const BUTTON_RESERVED_WIDTH = 66;
const MAX_BADGE_SCALE = 1.25;
// The content is centred, so half of card.spareHeight is above the avatar.
const MIN_SPARE_HEIGHT_FOR_BADGE = 56;

function CardText({ variant, weight, width, children, ...textProps }) {
  const style = resolveCardText(variant, useLayout(), children, width);
  return (
    <ScaledText style={[style, weight && { fontFamily: fontFamilies[weight] }]} {...textProps}>
      {children}
    </ScaledText>
  );
}

/** Looks like a button; the whole card is the control. The label includes name if all names fit. */
function CallLabel({ name, names, isRequest, card: { variants, textWidth, buttonHeight } }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const variant = variants.at(-1);
  const { fontSize } = resolveCardText(variant, useLayout());
  const labelWidth = textWidth - BUTTON_RESERVED_WIDTH;
  const [fullKey, shortKey] = isRequest
    ? ['prompts.replies.actions.call_request', 'prompts.replies.contacts.action']
    : ['calls.callMember', 'calls.call'];
  const buildLabel = (labelName) => translate(fullKey, { name: labelName });
  const hasFullLabel = names.every(
    (otherName) => estimateTextWidth(buildLabel(otherName), fontSize) <= labelWidth,
  );

  return (
    <View
      style={[styles.button, { height: buttonHeight, backgroundColor: palette.answerBackground }]}
    >
      <Icon
        name={isRequest ? 'call' : 'videocam'}
        size={Math.max(26, buttonHeight * 0.3)}
        color="actionText"
      />
      <CardText variant={variant} weight="semibold" width={labelWidth} color="actionText">
        {hasFullLabel ? buildLabel(name) : translate(shortKey)}
      </CardText>
    </View>
  );
}

/** Positioned inside a card with enough spareHeight, and otherwise on the card's top edge. */
function MissedCallBadge({ text, card }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { textScale, isTablet } = useLayout();
  const layout = { isTablet, textScale: Math.min(textScale, MAX_BADGE_SCALE) };
  const isInside = card.spareHeight >= MIN_SPARE_HEIGHT_FOR_BADGE;
  const variant = isInside ? 'body' : 'label';
  const textStyle = resolveCardText(variant, layout);
  const hasFullText = estimateTextWidth(text, textStyle.fontSize) <= card.width - spacing.xxl;

  return (
    <View
      style={[
        styles.badge,
        { top: isInside ? spacing.md : -spacing.sm, backgroundColor: palette.warningBackground },
      ]}
    >
      <ScaledText color="warningText" style={[textStyle, { fontFamily: fontFamilies.semibold }]}>
        {hasFullText ? text : translate('calls.history.missed')}
      </ScaledText>
    </View>
  );
}

/**
 * A relative's avatar, name and relationship, as one button that calls or, with isRequest, asks for a
 * call. card is from computeAvatarGrid.
 */
export default function AvatarCard({
  member,
  relationship,
  names,
  missedCall,
  card,
  isRequest,
  onPress,
}) {
  const { translate } = useLocale();
  const describeCallTime = useDescribeCallTime();
  const { width, height, isRow, avatarSize, textWidth, textHeight, variants, padding, gap } = card;
  const [nameVariant, relationshipVariant] = variants;
  const name = member.displayName;
  const missedText =
    missedCall && translate('calls.contacts.missed', { time: describeCallTime(missedCall) });
  const textProps = { width: textWidth, align: 'center' };
  const action = translate(isRequest ? 'prompts.replies.contacts.label' : 'calls.callMember', {
    name,
  });

  return (
    <SurfaceCard
      label={[action, relationship, missedText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.card, isRow && styles.row, { width, height, gap: isRow ? padding : gap }]}
    >
      {avatarSize > 0 && <MemberAvatar member={member} size={avatarSize} hasRing />}
      <View style={{ width: textWidth, gap }}>
        <View style={{ minHeight: textHeight }}>
          <CardText variant={nameVariant} {...textProps}>
            {name}
          </CardText>
          {relationship ? (
            <CardText
              variant={relationshipVariant}
              weight="regular"
              color="secondaryText"
              {...textProps}
            >
              {relationship}
            </CardText>
          ) : null}
        </View>
        <CallLabel name={name} names={names} card={card} isRequest={isRequest} />
      </View>
      {missedText ? <MissedCallBadge text={missedText} card={card} /> : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    paddingTop: BADGE_CLEARANCE,
  },
  row: { flexDirection: 'row' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
  },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
});
