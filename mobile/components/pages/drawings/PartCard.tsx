import type { ImageSize } from '@repair-record/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Inline } from '@/components/common/Inline';
import { TextField } from '@/components/common/TextField';
import { FramedPicture } from '@/components/pages/framing/FramedPicture';
import { colours } from '@/constants/theme';
import { describeProblem } from '@/services/describeError';
import { KindField } from './KindField';
import type { NamedPart, Parts } from './useParts';

const PREVIEW = { width: 120, height: 120 };

interface Props {
  part: NamedPart;
  parts: Parts;
  uri: string | undefined;
  labels: { name: string; kind: string };
  /** While the drawings are being added. */
  frozen: boolean;
}

export function PartCard({ part, parts, uri, labels, frozen }: Props) {
  const { t } = useTranslation();
  const [size, setSize] = useState<ImageSize>();
  const name = useRef<TextInput>(null);
  // Focus brings the field into view, however long the list is.
  const showRefusal = useEffectEvent(() => {
    if (parts.list.find(({ problem }) => problem) === part) name.current?.focus();
  });
  useEffect(() => {
    if (parts.refusals > 0) showRefusal();
  }, [parts.refusals]);

  const open = (frame: Parts['frameAnother']) => () => {
    Keyboard.dismiss();
    frame(part);
  };
  const hasSiblings = parts.list.some((other) => other !== part && other.page === part.page);

  return (
    <Card testID="part" style={frozen && styles.frozen}>
      <Inline wrap>
        <View style={styles.preview}>
          {uri && (
            <FramedPicture
              uri={uri}
              framing={part.framing}
              room={PREVIEW}
              size={size}
              onSize={setSize}
            />
          )}
        </View>
        <View style={styles.fields}>
          <TextField
            ref={name}
            label={labels.name}
            value={part.name}
            readOnly={frozen}
            error={parts.refusals > 0 && part.problem ? describeProblem(part.problem) : undefined}
            onChangeText={(typed) => parts.put({ ...part, typed })}
          />
          <KindField
            hideLabel
            label={labels.kind}
            value={part.kind}
            onChange={(kind) => parts.put({ ...part, kind })}
          />
        </View>
      </Inline>
      <Inline wrap style={styles.actions}>
        <Button
          look="outlined"
          icon="crop-rotate"
          label={t('drawings.frame')}
          onPress={open(parts.frame)}
        />
        <Button
          look="outlined"
          icon="plus"
          label={t('drawings.another')}
          onPress={open(parts.frameAnother)}
        />
        {hasSiblings && (
          <IconButton
            icon="trash-can-outline"
            label={t('drawings.removePart', { name: part.name })}
            onPress={() => parts.remove([part])}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },
  preview: {
    ...PREVIEW,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.track,
  },
  fields: { flexGrow: 1, flexBasis: 180, gap: 8 },
  actions: { gap: 8 },
});
