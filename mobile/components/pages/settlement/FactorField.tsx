import type { Unit } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Inline';
import { Labelled } from '@/components/common/Labelled';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { unitName } from '@/services/quantityText';

interface Props {
  typeUnit: Unit;
  itemUnit: string;
  value: string;
  error?: string;
  onChange: (factor: string) => void;
}

/** "1 sheet = ___ m²". */
export function FactorField({ typeUnit, itemUnit, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const units = { per: unitName(typeUnit), unit: itemUnit.trim() };
  return (
    <Labelled label={t('settlement.factorQuestion')} error={error}>
      <Inline wrap style={styles.line}>
        <Text>{`1 ${units.per} =`}</Text>
        <TextField
          hideLabel
          label={t('settlement.factor', units)}
          keyboardType="decimal-pad"
          value={value}
          onChangeText={onChange}
          style={styles.factor}
        />
        <Text style={styles.unit}>{units.unit}</Text>
        <Button look="outlined" label={t('settlement.factorOne')} onPress={() => onChange('1')} />
      </Inline>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { gap: 8 },
  factor: { width: 160 },
  unit: { flexShrink: 1, marginRight: 8 },
});
