import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissSheets, holdsNothing } from '@/components/common/overlays/sheets';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { linking } from '@/components/layout/linking';
import type { Routes } from '@/components/layout/routes';
import { useSession } from '@/services/session/hooks';
import { AddDrawingRoute } from './addDrawing';
import { BreakdownRoute } from './breakdown';
import { CanvasRoute } from './canvas';
import { ExportingRoute } from './exporting';
import { PropertyRoute } from './property';
import { RepairTypeRoute } from './repairType';
import { ScaleRoute } from './scale';
import { SettlementRoute } from './settlement';
import { SignInRoute } from './signIn';
import { Tabs } from './Tabs';
import { TotalsRoute } from './totals';
import { VerifyEmailRoute } from './verifyEmail';

const Stack = createNativeStackNavigator<Routes>();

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
        {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInRoute} />}
        {status === 'unverified' && (
          <Stack.Screen name="VerifyEmail" component={VerifyEmailRoute} />
        )}
        {status === 'ready' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="RepairType" component={RepairTypeRoute} />
            <Stack.Screen name="Property" component={PropertyRoute} />
            <Stack.Screen name="AddDrawing" component={AddDrawingRoute} />
            <Stack.Screen name="Totals" component={TotalsRoute} />
            <Stack.Screen name="Settlement" component={SettlementRoute} />
            <Stack.Screen name="Breakdown" component={BreakdownRoute} />
            <Stack.Screen name="Export" component={ExportingRoute} />
            {/* A swipe on these pans the drawing; it must not go back. */}
            <Stack.Group screenOptions={{ gestureEnabled: false }}>
              <Stack.Screen name="Canvas" component={CanvasRoute} />
              <Stack.Screen name="Scale" component={ScaleRoute} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
