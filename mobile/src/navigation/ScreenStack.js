import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import RecoveryBoundary from '../components/states/RecoveryBoundary';
import { useAppNavigation } from '../context/AppNavigationContext';
import { useSession } from '../context/SessionContext';
import { useAccessStatus } from '../hooks/account/useAccessStatus';
import ReducedHome from '../screens/home/ReducedHome';
import { FADE_DURATION_MS } from '../theme';
import FloatingTabBar from './FloatingTabBar';
import RecoveryView from './RecoveryView';
import RefetchingBoundary from './RefetchingBoundary';
import { HOME_ROUTE_NAME, selectRoutes, tabRoutes, TABS_ROUTE_NAME } from './routes';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const HOME_FALLBACK = (
  <RecoveryBoundary fallback={<RecoveryView />}>
    <ReducedHome />
  </RecoveryBoundary>
);

/**
 * Confines a render error to one screen, so that calls, reminders and prompts continue. An error in
 * a focused screen other than Home navigates to Home; any other screen is remounted.
 */
function ScreenBoundary({ navigation, route, children }) {
  const { returnHome } = useAppNavigation();
  const isSignedIn = useAccessStatus() === 'signedIn';

  function leaveScreen() {
    if (isSignedIn && navigation.isFocused() && navigation.canGoBack()) returnHome();
  }

  return (
    <RefetchingBoundary
      fallback={route.name === HOME_ROUTE_NAME ? HOME_FALLBACK : <RecoveryView />}
      onError={leaveScreen}
    >
      {children}
    </RefetchingBoundary>
  );
}

function renderScreenLayout(layoutProps) {
  return <ScreenBoundary {...layoutProps} />;
}

function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      {tabRoutes.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

/** The first route is the initial one. On the senior's device, tab routes are stack screens. */
function listStackRoutes(status, isSenior) {
  const otherRoutes = selectRoutes(status).filter(({ tab }) => !tab);
  if (status !== 'signedIn') return otherRoutes;
  const rootRoutes = isSenior ? tabRoutes : [{ name: TABS_ROUTE_NAME, component: TabNavigator }];
  return [...rootRoutes, ...otherRoutes];
}

export default function ScreenStack() {
  const { isSenior } = useSession();
  const status = useAccessStatus();
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'fade',
    animationDuration: FADE_DURATION_MS,
    // A hand resting on the screen's edge must not close a screen.
    gestureEnabled: !isSenior,
  };

  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
      {listStackRoutes(status, isSenior).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
