import { StyleSheet, View } from 'react-native';
import { AdaptiveRow, Button, IconTile, ScaledText, SurfaceCard } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useLocale } from '../../context/LocaleContext';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { spacing } from '../../theme';
import VersionComparison from './VersionComparison';

/** Returns the props of a button that runs discard once the user agrees to lose side's values. */
export function useDiscardAction(side, discard) {
  const { translate } = useLocale();
  const [confirmDiscard] = useConfirmedAction(
    {
      title: translate(`conflicts.discardQuestions.${side}`),
      message: translate('conflicts.discardMessage'),
      confirmLabel: translate('conflicts.discardConfirm'),
      isDestructive: true,
    },
    discard,
  );
  return { label: translate(`conflicts.discard.${side}`), onPress: confirmDiscard };
}

/**
 * Two versions of a row or of settings. closeAction ends the comparison; each action holds Button
 * props.
 */
export default function ComparisonCard({ icon, title, message, versions, closeAction, actions }) {
  const { shouldStack } = useLayout();
  const closeButton = (
    <Button variant="surface" shape="compact" style={styles.button} {...closeAction} />
  );
  const isCloseInRow = actions.length < 2;

  return (
    <SurfaceCard>
      <View style={styles.header}>
        {!shouldStack && <IconTile icon={icon} tone="warning" />}
        <ScaledText role="heading" weight="semibold" style={styles.title}>
          {title}
        </ScaledText>
      </View>
      <ScaledText variant="secondary" color="secondaryText">
        {message}
      </ScaledText>
      <VersionComparison versions={versions} />
      <AdaptiveRow gap={spacing.sm}>
        {isCloseInRow && closeButton}
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="tinted"
            shape="compact"
            style={styles.button}
            {...action}
          />
        ))}
      </AdaptiveRow>
      {!isCloseInRow && closeButton}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  button: { flexGrow: 1 },
});
