import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet, View } from 'react-native';
import type { TabRoutes } from '@/components/layout/routes';
import { TabBar } from '@/components/layout/TabBar';
import { useLandscape } from '@/components/layout/useLandscape';
import { colours } from '@/constants/theme';
import { useMember } from '@/services/session/hooks';
import { TABS } from './routeTable';

const Drawer = createDrawerNavigator<TabRoutes>();

export function Tabs() {
  const landscape = useLandscape();
  const { role } = useMember();
  return (
    <Drawer.Navigator
      drawerContent={(tabs) => landscape && <TabBar upright {...tabs} />}
      layout={({ children, state, navigation }) => (
        <View style={styles.shell}>
          {children}
          {!landscape && <TabBar state={state} navigation={navigation} />}
        </View>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'permanent',
        drawerStyle: landscape ? styles.drawer : styles.noDrawer,
      }}
    >
      {(Object.keys(TABS) as (keyof TabRoutes)[])
        .filter((name) => role === 'admin' || !TABS[name].adminOnly)
        .map((name) => (
          <Drawer.Screen key={name} name={name} component={TABS[name].component} />
        ))}
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
  drawer: { width: 96, borderRightColor: colours.track },
  noDrawer: { width: 0, borderRightWidth: 0 },
});
