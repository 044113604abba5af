import {
  clearLook,
  colourAsSeen,
  isLookTaken,
  nearClash,
  type Look,
  type MarkLook,
  type RepairType,
  type Vision,
} from '@repair-record/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Notice } from '@/components/common/Notice';
import { shieldLastTap } from '@/components/common/overlays/tapShield';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colours, sizes } from '@/constants/theme';
import { nameOf } from './LookTiles';

interface Props {
  draft: RepairType;
  types: readonly RepairType[];
  onFix: (look: Look) => void;
}

function Pair({ looks, vision }: { looks: readonly MarkLook[]; vision: Vision }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pair}>
      <View style={styles.swatches}>
        {looks.map((look, index) => (
          <Swatch key={index} type={{ ...look, colour: colourAsSeen(look.colour, vision) }} />
        ))}
      </View>
      <Text size="label" tone="secondaryText">
        {t(`repairTypes.vision_${vision}`)}
      </Text>
    </View>
  );
}

/** Names the type that the draft looks like, and offers the smallest change that sets it apart. */
export function ClashNotice({ draft, types, onFix }: Props) {
  const { t } = useTranslation();
  const { id, shape, colour, symbol } = draft;
  const clash = useMemo(() => {
    const look = { id, shape, colour, symbol };
    const near = nearClash(look, types);
    return near && { ...near, fix: clearLook(look, types) };
  }, [id, shape, colour, symbol, types]);
  if (!clash) return null;

  const { other, vision, fix } = clash;
  const refused = isLookTaken({ ...draft, archived: false }, [other]);
  const fixLabel = (look: Look) =>
    look.colour === colour
      ? t('repairTypes.fixSymbol', { symbol: t(`common.${look.symbol}`) })
      : t(look.symbol === symbol ? 'repairTypes.fixColour' : 'repairTypes.fixBoth');
  return (
    <Notice
      tone={refused ? 'danger' : 'waiting'}
      text={t(refused ? 'repairTypes.lookTaken' : `repairTypes.clash_${vision}`, {
        name: nameOf(other),
      })}
    >
      <Inline wrap testID="clash" style={styles.details}>
        <Pair looks={[draft, other]} vision="colour" />
        {vision !== 'colour' && <Pair looks={[draft, other]} vision={vision} />}
        {fix && (
          <Touchable
            onPress={() => {
              // The notice goes, and a second tap would fall on the form.
              shieldLastTap();
              onFix(fix);
            }}
            style={styles.fix}
          >
            <Swatch type={{ shape, ...fix }} />
            <Text size="value" weight="medium" tone="primary">
              {fixLabel(fix)}
            </Text>
          </Touchable>
        )}
      </Inline>
    </Notice>
  );
}

const paper = { backgroundColor: colours.card, borderRadius: sizes.smallRadius } as const;

const styles = StyleSheet.create({
  details: { width: '100%', alignItems: 'stretch' },
  pair: { ...paper, alignItems: 'center', paddingHorizontal: 8, paddingVertical: 4 },
  swatches: { flexDirection: 'row', gap: 4 },
  fix: {
    ...paper,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginLeft: 'auto',
    paddingHorizontal: sizes.gap,
    borderWidth: 2,
    borderColor: colours.outline,
  },
});
