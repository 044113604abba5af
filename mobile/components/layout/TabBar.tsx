import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import type { TabRoutes } from './routes';

const TABS = {
  Properties: { icon: 'office-building-outline', label: 'common.properties' },
  RepairTypes: { icon: 'shape-outline', label: 'common.repairTypes' },
  Members: { icon: 'account-multiple-outline', label: 'common.members' },
  Settings: { icon: 'cog-outline', label: 'common.settings' },
} as const;

interface Props extends Pick<DrawerContentComponentProps, 'state'> {
  navigation: { navigate: (name: keyof TabRoutes) => void };
  upright?: boolean;
}

/** Upright in the landscape drawer, and lying along the foot in portrait. */
export function TabBar({ state, navigation, upright }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        upright ? { paddingTop: top + 8 } : [styles.footer, { paddingBottom: bottom + 4 }],
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const active = index === state.index;
        const tone = active ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(TABS[name].label)}
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, !upright && styles.share, active && styles.active]}
          >
            <Icon name={TABS[name].icon} tone={tone} />
            <Text
              size="label"
              weight="medium"
              tone={tone}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(TABS[name].label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 4, padding: 4, backgroundColor: colours.card },
  footer: { flexDirection: 'row', borderTopWidth: 1, borderColor: colours.track },
  tab: { alignItems: 'center', gap: 2, paddingVertical: 8, borderRadius: sizes.radius },
  share: { flex: 1 },
  active: { backgroundColor: colours.iconGround },
  label: { textAlign: 'center' },
});
