import { StyleSheet, View } from 'react-native';
import { Button, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { radius, spacing } from '../../theme';
import { capitalizeFirstLetter } from '../../utils/text';
import RecipientAvatar from '../replies/RecipientAvatar';

// Each array holds the ScaledText variant for each entry of MAX_TEXT_LENGTHS.
const TEXT_VARIANTS = {
  small: ['heading', 'subheading', 'body'],
  phone: ['title', 'subtitle', 'subheading'],
  tablet: ['display', 'title', 'heading'],
};
const MAX_TEXT_LENGTHS = [70, 140, Infinity];
const AVATAR_SIZES = { small: [48, 48, 48], phone: [120, 88, 64], tablet: [280, 200, 140] };

function Author({ author, avatarSize, isColumn, size }) {
  const { translate, describeRelationship } = useLocale();
  const [{ width }, handleLayout] = useMeasuredSize();
  const textProps = { align: isColumn ? 'center' : 'left', availableWidth: width, maxScale: 1.15 };
  const [nameVariant, detailVariant] = size === 'small' ? ['heading'] : ['title', 'heading'];
  return (
    <View style={isColumn ? styles.authorColumn : styles.authorRow}>
      <RecipientAvatar recipient={author} size={avatarSize} />
      <View onLayout={handleLayout} style={isColumn ? styles.stretched : styles.flexible}>
        <ScaledText role="heading" aria-level={1} variant={nameVariant} {...textProps}>
          {author?.displayName ?? translate('calls.unknownMember')}
        </ScaledText>
        {author?.relationship && detailVariant ? (
          <ScaledText variant={detailVariant} weight="regular" color="secondaryText" {...textProps}>
            {capitalizeFirstLetter(describeRelationship(author.relationship))}
          </ScaledText>
        ) : null}
      </View>
    </View>
  );
}

/** A note's author, time and text, as large as its length allows. A recording can be replayed. */
export default function NoteSubject({ note, author, time, onReplay }) {
  const { translate } = useLocale();
  const palette = usePalette();
  const { isTablet, isLandscape, isSmall } = useLayout();
  const [{ width }, handleLayout] = useMeasuredSize();
  const phoneSize = isSmall ? 'small' : 'phone';
  const size = isTablet ? 'tablet' : phoneSize;
  const lengthIndex = MAX_TEXT_LENGTHS.findIndex((maxLength) => note.text.length <= maxLength);
  const padding = isTablet ? spacing.xxl + spacing.sm : spacing.lg;
  const isShortText = lengthIndex === 0;
  // A short text on a tablet already has the largest font size that fits above the buttons.
  const maxScale = isTablet && isShortText ? 1 : 1.25;
  const textProps = { availableWidth: width - 2 * padding, maxScale };
  const isRow = isTablet && isLandscape;

  return (
    <View style={isRow ? [styles.row, isShortText && styles.centered] : styles.column}>
      <Author
        author={author}
        avatarSize={AVATAR_SIZES[size][lengthIndex]}
        isColumn={isRow}
        size={size}
      />
      <View
        onLayout={handleLayout}
        style={[
          styles.card,
          isRow && styles.flexible,
          { padding, backgroundColor: palette.noticeCardBackground },
        ]}
      >
        <ScaledText
          variant={isTablet ? 'heading' : 'secondary'}
          weight="regular"
          color="noticeCardLabel"
          {...textProps}
        >
          {capitalizeFirstLetter(time)}
        </ScaledText>
        <ScaledText variant={TEXT_VARIANTS[size][lengthIndex]} weight="bold" {...textProps}>
          {note.text || translate('prompts.notes.recording')}
        </ScaledText>
        {note.recording && (
          <Button
            variant="outline"
            icon="volume-high"
            label={translate('prompts.notes.replay')}
            onPress={onReplay}
            style={styles.replay}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  centered: { alignItems: 'center' },
  column: { gap: spacing.lg },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  authorColumn: { width: '30%', alignItems: 'center', gap: spacing.sm },
  stretched: { alignSelf: 'stretch' },
  flexible: { flex: 1 },
  replay: { marginTop: spacing.sm },
  card: { gap: spacing.sm, borderRadius: radius.sheet },
});
