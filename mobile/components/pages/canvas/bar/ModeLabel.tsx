import type { RepairType } from '@repair-record/core';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Fill } from '@/components/common/Inline';
import { useAnnouncement } from '@/components/common/LiveText';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { useKeyLetters } from '../canvasHooks';
import { BarRoom } from './BarRows';

interface Props {
  drawingId: string;
  /** Without one, taps select. */
  type?: RepairType;
  title: string;
  detail: string;
  note?: string;
  origin?: string;
  isProblem?: boolean;
}

const joined = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

export function ModeLabel({ drawingId, type, title, detail, note, origin, isProblem }: Props) {
  const keyLetters = useKeyLetters(drawingId);
  const room = use(BarRoom);
  const wide = room === 'wide';
  const lines = wide && !origin ? 2 : 1;
  useAnnouncement(joined(title, detail));
  return (
    <View testID="mode" role="status" style={styles.label}>
      {type && room !== 'tight' && <Swatch type={type} keyLetter={keyLetters.get(type.id)} />}
      {!type && <Icon name="gesture-tap" tone="secondaryText" />}
      <Fill>
        <Text size="value" weight="medium" numberOfLines={lines}>
          {wide ? title : joined(title, origin)}
        </Text>
        <Text size="value" tone={isProblem ? 'danger' : 'secondaryText'} numberOfLines={lines}>
          {wide ? detail : joined(detail, note)}
        </Text>
        {wide && !!note && (
          <Text size="value" numberOfLines={1}>
            {note}
          </Text>
        )}
        {wide && !!origin && (
          <Text size="label" tone="secondaryText" numberOfLines={1}>
            {origin}
          </Text>
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
