import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/frame/CrashBoundary.jsx';
import PromptProvider from './src/components/frame/PromptProvider.jsx';
import { fonts } from './src/constants/theme.js';
import { ServicesContext } from './src/hooks/useServices.js';
import AccountNavigator from './src/navigation/AccountNavigator.jsx';

const FONTS = { [fonts.regular]: Inter_400Regular, [fonts.bold]: Inter_700Bold, ...Ionicons.font };

export default function App({ services }) {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  if (!fontsLoaded && !fontsFailed) return null;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <CrashBoundary report={services.report}>
          <PromptProvider>
            <AccountNavigator />
          </PromptProvider>
        </CrashBoundary>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
