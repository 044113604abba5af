import {
  isDoubtfulSize,
  readNumber,
  tapedMetresField,
  type Measured,
  type RepairType,
} from '@repair-record/core';
import { useForm } from '@tanstack/react-form';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { FormText } from '@/components/common/FormText';
import { Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { SheetActions } from '@/components/common/overlays/SheetActions';
import { presentSheet } from '@/components/common/overlays/sheets';
import { i18n } from '@/locales';
import { quantityText } from '@/services/quantityText';

const typedMetres = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const reading = readNumber(dataset.value.replace(/\s*[mｍ]\s*$/, ''));
    if (!reading.problem) return Number(reading.value);
    addIssue({ message: reading.problem });
    return NEVER;
  }),
  tapedMetresField,
);

const SIDES = { line: ['length'], area: ['width', 'height'] } as const;

interface Props {
  type: RepairType;
  drawn: number | null;
  current: Measured | null;
  close: (answer?: Measured | null) => void;
}

function believes({ type, drawn }: Props, measured: Measured): Promise<boolean> | true {
  if (!isDoubtfulSize(measured, drawn)) return true;
  const size = `${Object.values(measured).join(' m × ')} m`;
  return confirm({
    title: i18n.t('canvas.doubtTitle', { size }),
    message: i18n.t(drawn === null ? 'canvas.doubtUnscaled' : 'canvas.doubt', {
      drawn: quantityText(drawn, type.unit),
    }),
    action: i18n.t('canvas.useSize'),
  });
}

function SizeForm(props: Props) {
  const { type, current, close } = props;
  const { t } = useTranslation();
  const last = useRef<TextInput>(null);
  const sides = SIDES[type.shape === 'area' ? 'area' : 'line'];
  const known: Partial<Record<string, number>> = current ?? {};
  const rules = v.record(v.string(), typedMetres);
  const form = useForm({
    defaultValues: Object.fromEntries(sides.map((side) => [side, String(known[side] ?? '')])),
    validators: { onSubmit: rules },
    async onSubmit({ value }) {
      const { length, width, height } = v.parse(rules, value);
      const measured = type.shape === 'area' ? { width, height } : { length };
      if (await believes(props, measured)) close(measured);
    },
  });
  return (
    <>
      <Inline style={styles.fields}>
        {sides.map((side, index) => (
          <form.Field key={side} name={side}>
            {(field) => (
              <FormText
                field={field}
                ref={side === 'width' ? undefined : last}
                label={t(`canvas.${side}`)}
                inputMode="decimal"
                autoFocus={index === 0}
                selectTextOnFocus
                enterKeyHint={side === 'width' ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={side === 'width' ? () => last.current?.focus() : form.handleSubmit}
                style={styles.field}
              />
            )}
          </form.Field>
        ))}
        {current && (
          <Button
            look="outlined"
            label={t('canvas.clearSize')}
            onPress={() => close(null)}
            style={styles.clear}
          />
        )}
      </Inline>
      <SheetActions action={t('common.save')} onAction={form.handleSubmit} onCancel={close} />
    </>
  );
}

/** Resolves with the size from the tape, null to clear it, or undefined if cancelled. */
export const askForSize = (type: RepairType, drawn: number | null, current: Measured | null) =>
  presentSheet<Measured | null>(
    drawn === null
      ? i18n.t('canvas.sizeTitle')
      : i18n.t('canvas.sizeTitleDrawn', { drawn: quantityText(drawn, type.unit) }),
    (close) => <SizeForm {...{ type, drawn, current, close }} />,
  );

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
  // Level with the fields, under their labels.
  clear: { marginTop: 20 },
});
