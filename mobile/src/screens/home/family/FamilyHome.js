import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '../../../components';
import { useLayout } from '../../../context/LayoutContext';
import { useHomeMetrics } from '../../../hooks/home/useHomeMetrics';
import { useDeviceSettings } from '../../../hooks/settings/useDeviceSettings';
import { useScreenInsets } from '../../../hooks/ui/useScreenInsets';
import TodayCard from '../../activity/TodayCard';
import SendAction from '../../send/SendAction';
import SettingsCorner from '../../settings/SettingsCorner';
import OfflineBanner from '../../shared/OfflineBanner';
import HomePane from '../HomePane';
import CompactHeader from './CompactHeader';
import ConflictsLink from './ConflictsLink';
import IntroductionLink from './IntroductionLink';
import { EventsSection, FeaturedSection, NoticeboardSection } from './sections';

const STORY_SLOT_COUNT = 3;
const EVENT_COUNT = 4;
const MIN_TWO_PANE_WIDTH_EM = 32;

/** Puts the two groups of sections side by side where both fit, and otherwise in one column. */
function Panes({ leadingSections, trailingSections }) {
  const { isLandscape } = useLayout();
  const { contentWidth } = useScreenInsets();
  const { em, gap } = useHomeMetrics();

  if (!isLandscape || contentWidth < MIN_TWO_PANE_WIDTH_EM * em) {
    return (
      <HomePane width={contentWidth}>
        {leadingSections}
        {trailingSections}
      </HomePane>
    );
  }
  const paneWidth = contentWidth / 2 - gap;
  return (
    <>
      <HomePane width={paneWidth}>
        {leadingSections}
        <View style={styles.spacer} />
      </HomePane>
      <HomePane width={paneWidth}>{trailingSections}</HomePane>
    </>
  );
}

export default function FamilyHome() {
  const isSimple = useDeviceSettings().settings.simpleMode;
  const leadingSections = (
    <>
      <CompactHeader hasWeather={!isSimple} />
      <OfflineBanner />
      <ConflictsLink />
      <IntroductionLink />
      {!isSimple && <TodayCard />}
      {!isSimple && <SendAction />}
    </>
  );
  const trailingSections = (
    <>
      <FeaturedSection slotCount={isSimple ? 1 : STORY_SLOT_COUNT} />
      <EventsSection eventCount={isSimple ? 1 : EVENT_COUNT} />
      {!isSimple && <NoticeboardSection />}
    </>
  );

  return (
    <View style={styles.screen}>
      <ScreenFrame body="fixed" maxWidth={Infinity} contentStyle={styles.panes}>
        <Panes leadingSections={leadingSections} trailingSections={trailingSections} />
      </ScreenFrame>
      <SettingsCorner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // HomePane would centre the clock and the card vertically.
  spacer: { flexGrow: 1 },
  panes: { flexDirection: 'row', justifyContent: 'space-between', gap: 0, paddingTop: 0 },
});
