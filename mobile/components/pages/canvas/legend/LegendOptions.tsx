import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/common/CheckRow';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { useCanvasPreferences } from '../canvasPreferences';

export function LegendOptions() {
  const { t } = useTranslation();
  const { legendListsAll, markSize, quantitiesShown, prefer } = useCanvasPreferences();
  const sizes = (['small', 'medium', 'large'] as const).map((value) => ({
    value,
    label: t(`legend.${value}`),
  }));
  return (
    <View style={styles.options}>
      <Segmented
        label={t('legend.markSize')}
        options={sizes}
        value={markSize}
        onChange={(size) => prefer({ markSize: size })}
      />
      <CheckRow
        label={t('legend.quantities')}
        checked={quantitiesShown}
        onChange={(shown) => prefer({ quantitiesShown: shown })}
      />
      <Text size="label" tone="secondaryText" style={styles.note}>
        {t('legend.underlined')}
      </Text>
      <CheckRow
        label={t('legend.showAll')}
        checked={legendListsAll}
        onChange={(all) => prefer({ legendListsAll: all })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 4, paddingVertical: 4 },
  note: { marginTop: -12, marginLeft: 32, pointerEvents: 'none' },
});
