import {
  coloursByHue,
  isFaint,
  rivalsOf,
  sameColour,
  SHAPES,
  SUGGESTED_COLOURS,
  SYMBOLS,
  UNITS_BY_SHAPE,
  type MarkSymbol,
} from '@repair-record/core';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { fieldError, FormText } from '@/components/common/FormText';
import { Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { colours, sizes } from '@/constants/theme';
import { describeProblem } from '@/services/describeError';
import { unitName } from '@/services/quantityText';
import { LookTiles, namesOf } from './LookTiles';
import { TYPED_RULES, type TypeForm } from './useTypeForm';

interface Props {
  typeForm: TypeForm;
  nameRef: Ref<View>;
  hexRef: Ref<View>;
  onHexFocus: (focused: boolean) => void;
}

export function TypeFields({ typeForm, nameRef, hexRef, onHexFocus }: Props) {
  const { t } = useTranslation();
  const { form, draft, drawn, nameTaken, chooseShape, chooseLook, typeHex } = typeForm;
  const rivals = rivalsOf(draft, drawn);
  const withSymbol = (symbol: MarkSymbol) =>
    rivals.filter((rival) => rival.shape === draft.shape && rival.symbol === symbol);
  const withColour = (colour: string) => rivals.filter((rival) => sameColour(rival.colour, colour));
  const colourUsers = namesOf(withColour(draft.colour));
  const symbolUsers = namesOf(withSymbol(draft.symbol));
  const hints = [
    isFaint(draft.colour) && !SUGGESTED_COLOURS.includes(draft.colour)
      ? t('repairTypes.faint')
      : '',
    colourUsers && t('repairTypes.colourUsedBy', { names: colourUsers }),
    symbolUsers && t('repairTypes.symbolUsedBy', { names: symbolUsers }),
  ].filter(Boolean);

  return (
    <Card>
      <View ref={nameRef} collapsable={false}>
        <form.Field name="name" validators={TYPED_RULES.name}>
          {(field) => (
            <FormText
              field={field}
              label={t('common.name')}
              error={nameTaken ? describeProblem('name-taken') : fieldError(field)}
            />
          )}
        </form.Field>
      </View>
      <Inline wrap>
        <Segmented
          label={t('repairTypes.shape')}
          options={SHAPES.map((shape) => ({ value: shape, label: t(`common.${shape}`) }))}
          value={draft.shape}
          onChange={chooseShape}
          style={styles.shape}
        />
        <Segmented
          label={t('repairTypes.unit')}
          options={UNITS_BY_SHAPE[draft.shape].map((unit) => ({
            value: unit,
            label: unitName(unit),
          }))}
          value={draft.unit}
          onChange={(unit) => form.setFieldValue('unit', unit)}
          style={styles.unit}
        />
      </Inline>

      <LookTiles
        label={t('repairTypes.symbol')}
        options={SYMBOLS.map((symbol) => ({
          value: symbol,
          name: t(`common.${symbol}`),
          sample: <Swatch type={{ ...draft, symbol }} />,
          users: withSymbol(symbol),
        }))}
        value={draft.symbol}
        onChange={(symbol) => chooseLook({ symbol })}
      />
      <LookTiles
        label={t('repairTypes.colour')}
        options={coloursByHue().map((colour) => ({
          value: colour,
          name: colour,
          sample: <View style={[styles.chip, { backgroundColor: colour }]} />,
          users: withColour(colour),
        }))}
        value={draft.colour}
        onChange={(colour) => chooseLook({ colour })}
      />
      <View ref={hexRef} collapsable={false} style={styles.hexRow}>
        <form.Field name="hex" validators={TYPED_RULES.hex}>
          {(field) => (
            <FormText
              field={field}
              label={t('repairTypes.hex')}
              onChangeText={typeHex}
              onFocus={() => onHexFocus(true)}
              onBlur={() => onHexFocus(false)}
              autoCapitalize="characters"
              autoCorrect={false}
              selectTextOnFocus
              style={styles.hex}
            />
          )}
        </form.Field>
        <View style={[styles.ownColour, { backgroundColor: draft.colour }]} />
      </View>

      {hints.map((hint) => (
        <Text key={hint} size="value" tone="secondaryText">
          {hint}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  shape: { flexGrow: 3, flexBasis: 210 },
  unit: { flexGrow: 2, flexBasis: 140 },
  chip: { alignSelf: 'stretch', height: 24, borderRadius: 4 },
  hexRow: { flexDirection: 'row', alignItems: 'flex-end', gap: sizes.gap },
  hex: { flex: 1 },
  ownColour: {
    width: sizes.field * 2,
    height: sizes.field,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colours.track,
  },
});
