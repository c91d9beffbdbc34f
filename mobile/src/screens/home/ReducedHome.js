import { StyleSheet, View } from 'react-native';
import RecoveryBoundary from '../../components/states/RecoveryBoundary';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import SettingsCorner from '../settings/SettingsCorner';
import { ClockDate, ClockTime } from './Clock';
import HomeActions from './HomeActions';
import HomeLayout from './HomeLayout';

/** The fallback for a Home that fails to render. Its clock reads no cached data. */
export default function ReducedHome() {
  const { isSenior } = useSession();
  const { timeZone } = useServices().localization.getLocaleInfo();
  const header = (
    <View style={styles.clock}>
      <ClockTime timeZone={timeZone} isLarge />
      <ClockDate timeZone={timeZone} isCentered />
    </View>
  );
  const actions = isSenior && (
    <RecoveryBoundary>
      <HomeActions />
    </RecoveryBoundary>
  );

  return (
    <View style={styles.screen}>
      <HomeLayout header={header} actions={actions} />
      <SettingsCorner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  clock: { alignItems: 'center' },
});
