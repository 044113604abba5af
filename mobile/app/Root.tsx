import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from '@/components/common/overlays/SheetHost';
import { TapShield } from '@/components/common/overlays/tapShield';
import { ToastHost } from '@/components/common/overlays/toasts';
import { paperTheme } from '@/constants/theme';
import '@/locales';
import { SessionProvider } from '@/services/session/SessionProvider';
import { Navigation } from './Navigation';

void SplashScreen.preventAutoHideAsync();

export function Root() {
  const [fontsLoaded, fontError] = useFonts({
    Roboto_400Regular,
    Roboto_500Medium,
    Roboto_700Bold,
    ...MaterialCommunityIcons.font,
  });
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider theme={paperTheme}>
          <StatusBar style="dark" />
          <SessionProvider>
            {ready && <Navigation />}
            <SheetHost />
            <ToastHost />
            <TapShield />
          </SessionProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
