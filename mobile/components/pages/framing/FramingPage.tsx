import { isWhole, turnFraming, WHOLE_PICTURE, type Framing } from '@repair-record/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Inline } from '@/components/common/Inline';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { useViewport } from '@/components/pages/viewer/useViewport';
import { onBackKey } from '@/services/platform/backKey';
import { CropStage } from './CropStage';
import { useClaimedTouches } from './useClaimedTouches';

interface Props {
  name: string;
  uri: string | undefined;
  initial: Framing;
  /** Without a framing, the member has backed out. */
  onClose: (framing?: Framing) => void;
}

export function FramingPage({ name, uri, initial, onClose }: Props) {
  const { t } = useTranslation();
  const [framing, setFraming] = useState(initial);
  const { stage, viewport, onLayout } = useViewport();
  const back = useEffectEvent(() => onClose());
  useEffect(() => onBackKey(() => back()), []);
  useClaimedTouches(stage);
  // Done stands where the form's own button does.
  const close = (result?: Framing) => {
    shieldLastTap();
    onClose(result);
  };

  const footer = (
    <>
      <Text size="value" tone="secondaryText">
        {t('drawings.frameHint')}
      </Text>
      <Inline wrap>
        <Button
          look="outlined"
          icon="rotate-right"
          label={t('drawings.turn')}
          onPress={() => setFraming(turnFraming(framing))}
        />
        <Button
          look="outlined"
          icon="crop-free"
          label={t('drawings.whole')}
          disabled={isWhole(framing.crop)}
          onPress={() => setFraming({ ...WHOLE_PICTURE, turn: framing.turn })}
        />
        <Button
          label={t('drawings.useFraming')}
          onPress={() => close(framing)}
          style={styles.done}
        />
      </Inline>
    </>
  );
  return (
    <Page
      fixed
      title={t('drawings.frame')}
      subtitle={name}
      loading={!uri}
      onBack={close}
      footer={footer}
    >
      <View ref={stage} onLayout={onLayout} style={styles.stage}>
        {uri && viewport && (
          <CropStage
            uri={uri}
            framing={framing}
            viewport={viewport}
            onCrop={(crop) => setFraming({ ...framing, crop })}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  done: { marginLeft: 'auto', minWidth: 160 },
});
