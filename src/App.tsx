import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/overlay';
import type { Device } from '@/device/types';
import { SignedIn } from '@/hooks/useSignedIn';
import { queryClient } from '@/lib';
import { ShopNavigator } from '@/navigation';
import { SignInScreen, UnconfiguredScreen } from '@/screens/auth';
import { startApp } from '@/services/start';
import { useSession } from '@/stores';
import { paperTheme } from '@/theme';

interface Props {
  /** The Firebase project, as torchside.config.json gives it. */
  settings: unknown;
  device: Device;
}

export function App({ settings, device }: Props) {
  const [phase, setPhase] = useState<'starting' | 'unconfigured' | 'ready'>('starting');
  useEffect(() => {
    void startApp(settings, device).then(setPhase);
  }, [settings, device]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider theme={paperTheme}>
            <StatusBar barStyle="dark-content" />
            {phase === 'unconfigured' && <UnconfiguredScreen />}
            {phase === 'ready' && <SignInOrShop />}
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SignInOrShop() {
  const user = useSession(({ session }) => session?.user);
  const queue = useSession(state => state.queue);
  const signedIn = useMemo(() => user && queue && { user, queue }, [user, queue]);
  if (!signedIn) return <SignInScreen />;

  return (
    <SignedIn value={signedIn}>
      <OverlayHost>
        <ShopNavigator />
      </OverlayHost>
    </SignedIn>
  );
}
