import { useIsFocused } from '@react-navigation/native';
import { ScreenFrame, SegmentedProgress } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useLocale } from '../../../context/LocaleContext';
import { useAndroidBack } from '../../../hooks/ui/useAndroidBack';
import { useAnnouncement } from '../../../hooks/ui/useAnnouncement';

const STEP_COUNT = 3;

/** The frame of an editor step, whose last child is a list. Without onBack, Back closes the editor. */
export default function StepFrame({ title, stepNumber, onBack, children, ...frameProps }) {
  const { translate } = useLocale();
  const { isShort } = useLayout();
  useAndroidBack(useIsFocused() && Boolean(onBack), onBack);
  useAnnouncement(title);

  return (
    <ScreenFrame
      maxWidth={isShort ? Infinity : undefined}
      body="fixed"
      title={title}
      onBack={onBack}
      {...frameProps}
    >
      {stepNumber ? (
        <SegmentedProgress
          label={translate('stories.step', { stepNumber, stepCount: STEP_COUNT })}
          segmentCount={STEP_COUNT}
          completedCount={stepNumber}
        />
      ) : null}
      {children}
    </ScreenFrame>
  );
}
