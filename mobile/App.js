import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import SnackbarProvider from './src/components/feedback/SnackbarProvider';
import InputLockProvider from './src/components/overlays/InputLockProvider';
import { DataProvider } from './src/context/DataProvider';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { ServicesProvider } from './src/context/ServicesContext';
import AppNavigator from './src/navigation/AppNavigator';
import { fontAssets } from './src/theme';

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <DataProvider>
              <PreferencesProvider>
                <InputLockProvider>
                  <SnackbarProvider>{children}</SnackbarProvider>
                </InputLockProvider>
              </PreferencesProvider>
            </DataProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });

  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError) && <AppNavigator />}
    </AppProviders>
  );
}
