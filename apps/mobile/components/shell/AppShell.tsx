import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Themed } from '@/components/ui/Themed';
import { queryClient } from '@/lib/api/cache';
import { useEnrolled, usePhoneLink } from '@/lib/hooks/use-phone';
import { restoreSession, useSession } from '@/lib/stores/session';
import { usePalette, useScheme } from '@/lib/theme/use-palette';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, SpaceGrotesk_700Bold };

void SplashScreen.preventAutoHideAsync();

/** Each role reaches only its own group. An enrolled phone reaches Status with nobody signed in. */
function RoleRoutes(): ReactElement | null {
  const { loaded, user } = useSession();
  const enrolled = useEnrolled();
  const { page } = usePalette();
  const [fontsLoaded, fontsError] = useFonts(FONTS);
  // A browser shows its own font until ours arrives.
  const fontsSettled = Platform.OS === 'web' || fontsLoaded || fontsError !== null;
  const ready = loaded && enrolled !== undefined && fontsSettled;

  usePhoneLink();
  useEffect(() => void restoreSession(), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade', contentStyle: { backgroundColor: page } }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!user}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={user?.role === 'fleet_manager'}>
        <Stack.Screen name="(manager)" />
      </Stack.Protected>
      <Stack.Protected guard={enrolled || user?.role === 'device_user'}>
        <Stack.Screen name="(device)" />
      </Stack.Protected>
    </Stack>
  );
}

export function AppShell(): ReactElement {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
          <RoleRoutes />
        </Themed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
