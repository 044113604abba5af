import type { ScreenPoint } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { colours, sizes } from '@/constants/theme';
import type { Ends } from './useEnds';

const NUDGES = [
  ['left', { x: -1, y: 0 }],
  ['up', { x: 0, y: -1 }],
  ['down', { x: 0, y: 1 }],
  ['right', { x: 1, y: 0 }],
] as const;

interface Props {
  ends: Ends;
  onVisit: (index: number) => void;
  onNudge: (by: ScreenPoint) => void;
  onClear: () => void;
}

export function EndControls({ ends: { points, active }, onVisit, onNudge, onClear }: Props) {
  const { t } = useTranslation();
  return (
    <Inline wrap style={styles.group}>
      <Inline style={styles.group}>
        {[0, 1].map((index) => (
          <Button
            key={index}
            look={points[index] && index === active ? 'filled' : 'outlined'}
            icon="magnify"
            label={t('drawings.end', { number: index + 1 })}
            disabled={points.length < 2}
            onPress={() => onVisit(index)}
          />
        ))}
      </Inline>
      <Inline style={styles.group}>
        {NUDGES.map(([way, by]) => (
          <IconButton
            key={way}
            icon={`arrow-${way}`}
            label={t(`drawings.${way}`)}
            disabled={points.length === 0}
            onPress={() => onNudge(by)}
            style={styles.arrow}
          />
        ))}
      </Inline>
      <Button
        look="outlined"
        label={t('drawings.clearEnds')}
        disabled={points.length === 0}
        onPress={onClear}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  arrow: { borderRadius: sizes.smallRadius, backgroundColor: colours.track },
});
