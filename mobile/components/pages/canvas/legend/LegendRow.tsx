import { memo, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import type { Figures } from '@/components/pages/totals/figures';
import { detailOf, rowStyles, spokenTotal, TotalCells } from '@/components/pages/totals/TotalRow';
import { colours } from '@/constants/theme';
import { i18n } from '@/locales';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvasDispatch } from '@/services/store/canvasStore';
import { RevealRow } from './ScrollList';

interface Props extends Figures {
  half: boolean;
  hidden: boolean;
  /** The type is in front. */
  focused: boolean;
  /** The plot that is selected, or was just made, is of this type. */
  highlighted: boolean;
}

/** No state changes its size, so the rows stay where a finger last found them. */
export const LegendRow = memo(function LegendRow(props: Props) {
  const { half, hidden, focused, highlighted, ...figures } = props;
  const { id, name } = figures.type;
  const dispatch = useCanvasDispatch();
  const row = useRef<View>(null);
  const reveal = use(RevealRow);
  useEffect(() => {
    if (highlighted && row.current) reveal(row.current);
  }, [highlighted, reveal]);
  const detail = detailOf(figures);
  const spoken = spokenTotal(figures, detail);
  return (
    <View
      ref={row}
      role="listitem"
      aria-label={spoken}
      aria-selected={highlighted}
      style={[rowStyles.row, half && rowStyles.half]}
    >
      {(focused || highlighted) && <View style={[styles.ground, focused && styles.focused]} />}
      <Touchable
        aria-label={spoken}
        aria-expanded={focused}
        onPress={() => dispatch(canvasActions.focusToggled(id))}
        style={[rowStyles.cells, styles.entry]}
      >
        <TotalCells figures={figures} detail={detail} muted={hidden} />
      </Touchable>
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        tone={hidden ? 'waiting' : 'secondaryText'}
        label={i18n.t(hidden ? 'legend.show' : 'legend.hide', { name })}
        onPress={() => dispatch(canvasActions.visibilityToggled(id))}
        style={[styles.eye, hidden && styles.shut]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  ground: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: -4,
    borderRadius: 8,
    backgroundColor: colours.iconGround,
  },
  focused: { borderWidth: 2, borderColor: colours.primary },
  entry: { flex: 1, paddingRight: 4 },
  eye: { marginRight: -4, borderRadius: 8, borderWidth: 5, borderColor: 'transparent' },
  shut: { backgroundColor: colours.waitingGround, borderColor: colours.card, borderRadius: 13 },
});
