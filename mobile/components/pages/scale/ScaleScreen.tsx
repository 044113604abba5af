import { StackActions, useNavigation } from '@react-navigation/native';
import {
  calibrationInForce,
  paperText,
  readRatio,
  readScale,
  type Drawing,
} from '@repair-record/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/common/Button';
import { LiveText } from '@/components/common/LiveText';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Page } from '@/components/layout/Page';
import { FIT } from '@/components/pages/viewer/camera';
import { Viewer, type ViewerHandle } from '@/components/pages/viewer/Viewer';
import { describeProblem } from '@/services/describeError';
import { usePropertyState } from '@/services/sync/hooks';
import { saveScale, sheetWidthText } from './confirmScale';
import { EndControls } from './EndControls';
import { ScaleLayout } from './ScaleLayout';
import { ScaleRuler } from './ScaleRuler';
import { TRUSTED_ERROR, useEnds } from './useEnds';

const METHODS = ['points', 'ratio'] as const;
const PROMPTS = ['drawings.tapFirst', 'drawings.tapSecond', 'drawings.adjust'] as const;
const LEAST_CLOSE_ZOOM = 4;

/** `isNew` follows Add Drawing: the scale may be skipped, and the canvas comes next. */
export function ScaleScreen({ drawing, isNew }: { drawing: Drawing; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useRef<ViewerHandle>(null);
  const plotsHeld = usePropertyState(drawing.propertyId) === 'ready';
  const earlier = { points: [], metres: '', ratio: '', ...calibrationInForce(drawing) };
  const ends = useEnds(drawing, earlier.points);
  const [method, setMethod] = useState<(typeof METHODS)[number]>(
    earlier.ratio ? 'ratio' : 'points',
  );
  const [typed, setTyped] = useState({ points: `${earlier.metres}`, ratio: `${earlier.ratio}` });
  const [tried, setTried] = useState(false);

  const paper = method === 'ratio' ? drawing.paper : null;
  const scale = paper
    ? readRatio(paper, typed.ratio)
    : readScale(drawing, ends.points, typed.points);
  const toCheck = paper ? undefined : ends.toCheck;

  const visit = (index: number) => {
    if (!viewer.current) return;
    const { jump, current } = viewer.current;
    // A double tap would pass over an end unseen.
    shieldLastTap();
    Keyboard.dismiss();
    jump(FIT);
    const zoom = Math.max(LEAST_CLOSE_ZOOM, ends.closeWidth() / current().width);
    jump({ zoom, centre: ends.points[index] });
    ends.markChecked(index, current());
  };

  const clear = () => {
    ends.clear();
    viewer.current?.jump(FIT);
  };

  const goOn = () =>
    isNew
      ? navigation.dispatch(StackActions.popTo('Canvas', { drawingId: drawing.id }))
      : navigation.goBack();

  const submit = async () => {
    setTried(true);
    if (scale.problem) return;
    if (toCheck !== undefined) visit(toCheck);
    else if (await saveScale(drawing, scale, plotsHeld)) goOn();
  };

  const width = (metresPerPixel: number) => ({ width: sheetWidthText(drawing, metresPerPixel) });
  const outcome = scale.problem
    ? drawing.metresPerPixel && t('drawings.currentWidth', width(drawing.metresPerPixel))
    : t('drawings.sheetWidth', width(scale.metresPerPixel));
  const prompt = ends.visiting
    ? t('drawings.checkEnd', { number: ends.active + 1 })
    : t(PROMPTS[ends.points.length]);
  const nextStep = ends.visiting ? 'drawings.nextEnd' : 'drawings.checkEnds';

  return (
    <Page
      fixed
      title={t('drawings.scaleTitle')}
      subtitle={drawing.name}
      actions={isNew && <Button look="outlined" label={t('drawings.skip')} onPress={goOn} />}
    >
      <ScaleLayout
        action={
          <Button
            large
            label={t(toCheck === undefined ? 'common.save' : nextStep)}
            onPress={submit}
          />
        }
        viewer={
          <Viewer
            ref={viewer}
            drawing={drawing}
            onTap={(at, placement) => !paper && ends.tap(at, placement)}
            claimDrag={(from, placement) => (paper ? null : ends.claimDrag(from, placement))}
          >
            {(frame) =>
              !paper && <ScaleRuler points={ends.points} active={ends.active} {...frame} />
            }
          </Viewer>
        }
      >
        {drawing.paper && (
          <Segmented
            hideLabel
            label={t('drawings.method')}
            options={METHODS.map((value) => ({ value, label: t(`drawings.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
        )}
        <TextField
          label={t(paper ? 'drawings.ratioLabel' : 'drawings.distance')}
          inputMode="decimal"
          value={typed[method]}
          error={tried && scale.problem ? describeProblem(scale.problem) : undefined}
          onChangeText={(text) => setTyped({ ...typed, [method]: text })}
          onSubmitEditing={submit}
        />
        {!paper && (
          <EndControls
            ends={ends}
            onVisit={visit}
            onNudge={(by) => viewer.current && ends.nudge(by, viewer.current.current())}
            onClear={clear}
          />
        )}
        <LiveText role="status" weight="medium">
          {paper ? t('drawings.paper', { size: paperText(paper) }) : prompt}
        </LiveText>
        {paper && <Text size="value">{t('drawings.reduced')}</Text>}
        {!!outcome && <Text size="value">{outcome}</Text>}
        {!paper && toCheck === undefined && ends.error > TRUSTED_ERROR && (
          <Text size="value" tone="waiting">
            {t('drawings.tooShort', { percent: Math.ceil(ends.error * 100) })}
          </Text>
        )}
      </ScaleLayout>
    </Page>
  );
}
