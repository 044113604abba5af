import { useNavigation } from '@react-navigation/native';
import type { Drawing } from '@repair-record/core';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { choose } from '@/components/common/overlays/choose';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useKeptDraft } from '@/components/pages/canvas/useKeptDraft';
import { colours, sizes } from '@/constants/theme';
import { useDrawingImage } from '@/services/sync/drawingImages';
import { useIsWaiting, usePlotCount } from '@/services/sync/hooks';
import { deleteDrawing, renameDrawing } from './drawingActions';

export const DrawingTile = memo(function DrawingTile({ drawing }: { drawing: Drawing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uri } = useDrawingImage(drawing.imageRef);
  const drawingId = drawing.id;
  const plotCount = usePlotCount(drawingId);
  const unfinished = useKeptDraft(drawingId).value !== null;
  const waiting = useIsWaiting(drawingId);

  const offerActions = async () => {
    const action = await choose(drawing.name, [
      { label: t('drawings.rename'), value: () => renameDrawing(drawing) },
      {
        label: t('drawings.setScale'),
        value: async () => navigation.navigate('Scale', { drawingId }),
      },
      { label: t('common.delete'), value: () => deleteDrawing(drawing), destructive: true },
    ]);
    await action?.value();
  };

  return (
    <Card testID="drawing" style={styles.tile}>
      <Touchable
        aria-label={drawing.name}
        onPress={() => navigation.navigate('Canvas', { drawingId })}
        style={styles.face}
      >
        <View style={styles.preview}>
          {uri ? (
            <Image source={uri} contentFit="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="image-off-outline" tone="secondaryText" />
          )}
        </View>
        <View style={styles.caption}>
          <Text weight="medium">{drawing.name}</Text>
          <Text size="label" tone="secondaryText">
            {t(`drawings.${drawing.kind}`)} · {t('common.plots', { count: plotCount })}
          </Text>
        </View>
        <Inline wrap style={styles.badges}>
          {drawing.metresPerPixel === null && <Badge tone="waiting" label={t('totals.unscaled')} />}
          {unfinished && <Badge tone="waiting" label={t('drawings.unfinished')} />}
          {waiting && <Badge tone="waiting" label={t('properties.waiting')} />}
        </Inline>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={t('drawings.actions', { name: drawing.name })}
        onPress={offerActions}
        style={styles.actions}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0 },
  face: { flexGrow: 1, gap: 8, padding: sizes.gap },
  preview: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.smallRadius,
    backgroundColor: colours.page,
  },
  caption: { paddingRight: 32 },
  badges: { position: 'absolute', top: 16, left: 16, right: 16, gap: 4 },
  actions: { position: 'absolute', right: 0, bottom: 8 },
});
