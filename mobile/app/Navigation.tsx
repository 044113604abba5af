import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Coverable } from '@/components/common/overlays/Coverable';
import { dismissSheets, holdsNothing } from '@/components/common/overlays/sheets';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { HoldsEdgeSwipes } from '@/components/layout/HoldsEdgeSwipes';
import type { Routes } from '@/components/layout/routes';
import { useSession } from '@/services/session/hooks';
import { linking } from './linking';
import { PAGES, type PageName, type PageRoute } from './routeTable';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();
const pages = Object.entries(PAGES) as [PageName, PageRoute<PageName>][];

const PANNING = {
  options: { gestureEnabled: false },
  layout: ({ children }: { children: ReactNode }) => <HoldsEdgeSwipes>{children}</HoldsEdgeSwipes>,
};

function leavePage() {
  shieldLastTap();
  dismissSheets(holdsNothing);
}

export function Navigation() {
  const { t } = useTranslation();
  const { status } = useSession();
  // What one member left open is not for the next to see.
  useEffect(() => dismissSheets(), [status]);
  // Waiting here keeps the opened URL until it is known who is signed in.
  if (status === 'loading') return null;
  return (
    <Coverable level={0}>
      <NavigationContainer
        linking={linking}
        onStateChange={leavePage}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator
          // A link opened while signed out is followed after signing in.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
        >
          {status === 'ready' && <Stack.Screen name="Tabs" component={Tabs} />}
          {pages
            .filter(([, { session = 'ready' }]) => session === status)
            .map(([name, { component, pans }]) => (
              <Stack.Screen key={name} name={name} component={component} {...(pans && PANNING)} />
            ))}
        </Stack.Navigator>
      </NavigationContainer>
    </Coverable>
  );
}
