import { StackActions, useNavigation } from '@react-navigation/native';
import {
  distance,
  readScale,
  toScreen,
  type Drawing,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Page } from '@/components/layout/Page';
import { dragVertex, spotUnder } from '@/components/pages/viewer/pointing';
import { Viewer } from '@/components/pages/viewer/Viewer';
import { sizes } from '@/constants/theme';
import { describeProblem } from '@/services/describeError';
import { save } from '@/services/sync/current';
import { confirmNewTotals, questionMillimetres, sheetWidthText } from './confirmScale';
import { ScaleRuler } from './ScaleRuler';

const PROMPTS = ['drawings.tapFirst', 'drawings.tapSecond', 'drawings.adjust'] as const;

/** `isNew` follows Add Drawing: the scale may be skipped, and the canvas comes next. */
export function ScaleScreen({ drawing, isNew }: { drawing: Drawing; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [points, setPoints] = useState<SheetPoint[]>([]);
  const [dragged, setDragged] = useState<SheetPoint[] | null>(null);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const scale = readScale(drawing, dragged ?? points, typed);

  const place = (at: ScreenPoint, placement: Placement) => {
    const spot = spotUnder(at, placement);
    if (!spot) return;
    if (points.length < 2) return setPoints([...points, spot]);
    const [toFirst, toSecond] = points.map((point) => distance(toScreen(point, placement), at));
    setPoints(toFirst < toSecond ? [spot, points[1]] : [points[0], spot]);
  };

  const goOn = () =>
    isNew
      ? navigation.dispatch(StackActions.replace('Canvas', { drawingId: drawing.id }))
      : navigation.goBack();

  const submit = async () => {
    setTried(true);
    if (scale.problem) return;
    const metresPerPixel = await questionMillimetres(drawing, scale);
    if (!metresPerPixel || !(await confirmNewTotals(drawing, metresPerPixel))) return;
    save('drawing', { id: drawing.id, metresPerPixel });
    goOn();
  };

  const current =
    drawing.metresPerPixel !== null &&
    t('drawings.currentWidth', { width: sheetWidthText(drawing, drawing.metresPerPixel) });
  const outcome = scale.problem
    ? current
    : t('drawings.sheetWidth', { width: sheetWidthText(drawing, scale.metresPerPixel) });
  const problem = tried && scale.problem && describeProblem(scale.problem);

  return (
    <Page
      fixed
      title={t('drawings.scaleTitle')}
      subtitle={drawing.name}
      actions={isNew && <Button look="outlined" label={t('drawings.skip')} onPress={goOn} />}
    >
      <Card style={styles.viewer}>
        <Viewer
          drawing={drawing}
          onTap={place}
          claimDrag={(from, placement) =>
            dragVertex(points, from, placement, { preview: setDragged, drop: setPoints })
          }
        >
          {(frame) => <ScaleRuler points={dragged ?? points} {...frame} />}
        </Viewer>
      </Card>
      <Card style={styles.form}>
        <Text weight="medium" numberOfLines={1} adjustsFontSizeToFit>
          {t(PROMPTS[points.length])}
        </Text>
        <Inline style={styles.entry}>
          <TextField
            label={t('drawings.distance')}
            inputMode="decimal"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            style={styles.distance}
          />
          <Button large label={t('common.save')} onPress={submit} />
        </Inline>
        {/* Always a line high, so the drawing does not shift under a finger. */}
        <Text role="status" size="value" tone={problem ? 'danger' : 'text'}>
          {problem || outcome || '\u00A0'}
        </Text>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, margin: sizes.gap, padding: 0, overflow: 'hidden' },
  form: { margin: sizes.gap, marginTop: 0, gap: 8 },
  entry: { alignItems: 'flex-end' },
  distance: { flex: 1 },
});
