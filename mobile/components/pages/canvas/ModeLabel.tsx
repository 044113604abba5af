import type { RepairType } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Fill } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { useKeyLetters } from './canvasHooks';

interface Props {
  drawingId: string;
  /** Without one, taps select. */
  type?: RepairType;
  detail: string;
  isProblem?: boolean;
}

export function ModeLabel({ drawingId, type, detail, isProblem }: Props) {
  const { t } = useTranslation();
  const keyLetters = useKeyLetters(drawingId);
  return (
    <View testID="mode" role="status" style={styles.label}>
      {type ? (
        <Swatch type={type} keyLetter={keyLetters.get(type.id)} />
      ) : (
        <Icon name="gesture-tap" tone="secondaryText" />
      )}
      <Fill>
        <Text size="value" weight="medium" numberOfLines={2}>
          {type
            ? t('canvas.mode', { shape: t(`common.${type.shape}`), name: type.name })
            : t('canvas.selectMode')}
        </Text>
        <Text size="value" tone={isProblem ? 'danger' : 'secondaryText'} numberOfLines={1}>
          {detail}
        </Text>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
