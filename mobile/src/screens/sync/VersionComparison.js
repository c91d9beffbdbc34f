import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, ScaledText } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { useRecordingToggle } from '../../hooks/media/useRecordingToggle';
import { radius, sizes, spacing } from '../../theme';
import ListenButton from '../shared/ListenButton';
import MediaTile from '../shared/MediaTile';

const LINES_PER_PAGE = 12;
// Two versions are side by side where each gets this width at 100% text.
const MIN_PANEL_WIDTH = 240;

function ValueLine({ line: { label, text, mediaItems = [], recording }, playback }) {
  const { translate } = useLocale();
  const { shouldStack } = useLayout();
  const isEmpty = !text && !recording && mediaItems.length === 0;
  return (
    <View style={styles.line}>
      {label && (
        <ScaledText variant="label" color="secondaryText">
          {label}
        </ScaledText>
      )}
      <View style={styles.value}>
        {mediaItems.map((mediaItem) => (
          <MediaTile key={mediaItem.id} mediaItem={mediaItem} size={sizes.touchTarget} />
        ))}
        {(Boolean(text) || isEmpty) && (
          <ScaledText
            color={isEmpty ? 'secondaryText' : 'primaryText'}
            style={[styles.text, shouldStack && styles.stackedText]}
          >
            {isEmpty ? translate('conflicts.values.empty') : text}
          </ScaledText>
        )}
      </View>
      {recording && <ListenButton recording={recording} playback={playback} />}
    </View>
  );
}

function VersionPanel({ title, lines, isInUse, playback }) {
  const { translate } = useLocale();
  const { textScale } = useLayout();
  const palette = usePalette();
  const [shownCount, setShownCount] = useState(LINES_PER_PAGE);
  const nextCount = Math.min(lines.length - shownCount, LINES_PER_PAGE);
  const panelStyle = {
    flexBasis: MIN_PANEL_WIDTH * textScale,
    backgroundColor: palette.screenBackground,
    borderColor: isInUse ? palette.successText : palette.divider,
  };
  return (
    <View style={[styles.panel, panelStyle]}>
      <View style={styles.heading}>
        <ScaledText role="heading" variant="secondary" weight="semibold" style={styles.title}>
          {title}
        </ScaledText>
        {isInUse && (
          <Badge tone="success" icon="checkmark-circle" label={translate('conflicts.inUse')} />
        )}
      </View>
      {lines.slice(0, shownCount).map((line) => (
        <ValueLine key={line.key} line={line} playback={playback} />
      ))}
      {nextCount > 0 && (
        <Button
          variant="surface"
          shape="compact"
          label={translate('conflicts.moreLines', { count: nextCount })}
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </View>
  );
}

/** Shows each of versions, which is `{title, lines, isInUse?}` with lines from describeDifferences. */
export default function VersionComparison({ versions }) {
  const playback = useRecordingToggle();
  const shownVersions = versions.filter(({ lines }) => lines.length > 0);
  if (shownVersions.length === 0) return null;
  return (
    <View style={styles.panels}>
      {shownVersions.map((version) => (
        <VersionPanel key={version.title} {...version} playback={playback} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 2,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  line: { gap: spacing.xs },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  stackedText: { flexBasis: '100%' },
});
