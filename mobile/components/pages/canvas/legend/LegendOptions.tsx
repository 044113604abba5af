import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/common/CheckRow';
import { Segmented } from '@/components/common/Segmented';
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
      <CheckRow
        label={t('legend.showAll')}
        checked={legendListsAll}
        onChange={(all) => prefer({ legendListsAll: all })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ options: { paddingHorizontal: 8 } });
