import { StyleSheet } from 'react-native';
import { ScreenFrame } from '../../components';
import { useLayout } from '../../context/LayoutContext';
import { useHomeMetrics } from '../../hooks/home/useHomeMetrics';
import { useScreenInsets } from '../../hooks/ui/useScreenInsets';
import HomePane from './HomePane';

const MIN_TWO_PANE_WIDTH_EM = 17.5;
const CLOCK_PANE_WIDTH_EM = 20;
// In a shorter window, pinned buttons would leave too little height for the scrolling sections.
const MIN_PINNED_ACTIONS_HEIGHT = 600;

function SinglePane({
  isEventBeforeRoutines,
  isEventBeforeStories,
  header,
  routines,
  featured,
  deferredDetails,
  events,
  noticeboard,
  actions,
}) {
  const { height } = useLayout();
  const { contentWidth } = useScreenInsets();
  const hasPinnedActions = height >= MIN_PINNED_ACTIONS_HEIGHT;
  return (
    <HomePane width={contentWidth} footer={hasPinnedActions && actions}>
      {header}
      {!hasPinnedActions && actions}
      {!isEventBeforeRoutines && routines}
      {isEventBeforeStories && events}
      {isEventBeforeRoutines && routines}
      {featured}
      {deferredDetails}
      {!isEventBeforeStories && events}
      {noticeboard}
    </HomePane>
  );
}

function TwoPanes({
  isEventBeforeRoutines,
  header,
  routines,
  featured,
  deferredDetails,
  events,
  noticeboard,
  actions,
}) {
  const { isTablet } = useLayout();
  const { contentWidth } = useScreenInsets();
  const { em, gap } = useHomeMetrics();
  const panesWidth = contentWidth - 1.75 * gap;
  const clockPaneWidth = Math.min(panesWidth / 2, featured ? CLOCK_PANE_WIDTH_EM * em : Infinity);
  const details = (
    <>
      {!isEventBeforeRoutines && routines}
      {events}
      {isEventBeforeRoutines && routines}
      {deferredDetails}
      {noticeboard}
    </>
  );
  return (
    <>
      <HomePane width={clockPaneWidth} footer={(isTablet || !featured) && actions}>
        {header}
        {featured && details}
      </HomePane>
      <HomePane width={panesWidth - clockPaneWidth} footer={!isTablet && featured && actions}>
        {featured || details}
      </HomePane>
    </>
  );
}

/** Arranges Home's sections for the window. Each section but header can be falsy. */
export default function HomeLayout(sections) {
  const { isLandscape } = useLayout();
  const { contentWidth } = useScreenInsets();
  const { em } = useHomeMetrics();
  const hasSecondPane = Boolean(sections.featured || sections.events || sections.noticeboard);
  const fitsTwoPanes = isLandscape && contentWidth >= MIN_TWO_PANE_WIDTH_EM * em;
  return (
    <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={styles.panes}>
      {hasSecondPane && fitsTwoPanes ? <TwoPanes {...sections} /> : <SinglePane {...sections} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', justifyContent: 'space-between', gap: 0, paddingTop: 0 },
});
