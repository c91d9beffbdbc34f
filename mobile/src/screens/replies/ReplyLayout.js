import { ScrollView, StyleSheet, View } from 'react-native';
import { ScaledText, ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import { sizes, spacing } from '../../theme';

const MIN_PICTURE_SIZE = 72;
const MAX_PICTURE_SIZES = { phone: 300, tablet: 560 };

function Picture({ renderPicture }) {
  const { isTablet } = useLayout();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const size = Math.floor(
    Math.min(width, height, MAX_PICTURE_SIZES[isTablet ? 'tablet' : 'phone']),
  );
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.pictureArea}>
      <View style={[StyleSheet.absoluteFill, styles.picture]}>
        {size >= MIN_PICTURE_SIZE && renderPicture(size)}
      </View>
    </View>
  );
}

/**
 * One step of a reply: a picture, a title with an optional message and children, and actions.
 * renderPicture(size) gets the side of the largest free square. header is in the top left corner.
 */
export default function ReplyLayout({ header, renderPicture, title, message, actions, children }) {
  const { isLandscape, isTablet, isShort, isSmall } = useLayout();
  const maxWidth = isLandscape ? Infinity : sizes.readableWidth;
  const { contentWidth } = useScreenInsets(maxWidth);
  const textProps = {
    align: 'center',
    maxScale: isSmall ? 1 : 1.15,
    availableWidth: isLandscape ? contentWidth / 2 - spacing.xl : contentWidth,
  };
  const titleVariant = isTablet ? 'prompt' : 'title';
  const texts = (
    <ScrollView
      tabIndex={0}
      style={styles.textArea}
      contentContainerStyle={[styles.texts, isTablet && styles.tabletTexts]}
    >
      <ScaledText
        role="heading"
        aria-level={1}
        variant={isSmall ? 'subtitle' : titleVariant}
        {...textProps}
      >
        {title}
      </ScaledText>
      {message ? (
        <ScaledText variant="heading" weight="regular" color="secondaryText" {...textProps}>
          {message}
        </ScaledText>
      ) : null}
      {children}
    </ScrollView>
  );
  const picture = <Picture renderPicture={renderPicture} />;
  const buttons = <View style={{ gap: isShort ? spacing.md : spacing.xl }}>{actions}</View>;

  return (
    <ScreenFrame body="fixed" maxWidth={Infinity}>
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            {header}
            {picture}
            {isShort && texts}
          </View>
          <View style={[styles.column, styles.centered]}>
            {!isShort && texts}
            {buttons}
          </View>
        </View>
      ) : (
        <>
          {header}
          <View style={[styles.column, styles.portrait, { maxWidth }]}>
            {picture}
            {texts}
            {buttons}
          </View>
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: spacing.xxl },
  column: { flex: 1, gap: spacing.md },
  portrait: { width: '100%', alignSelf: 'center' },
  centered: { justifyContent: 'center' },
  pictureArea: { flex: 1 },
  picture: { alignItems: 'center', justifyContent: 'center' },
  textArea: { flexGrow: 0, flexShrink: 1 },
  tabletTexts: { paddingBottom: spacing.xl },
  texts: { gap: spacing.sm, paddingBottom: spacing.sm },
});
