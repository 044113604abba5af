import { useNavigation } from '@react-navigation/native';
import {
  isNameTaken,
  keyIndexesOnSaving,
  markOf,
  nameField,
  nextSortOrder,
  readColour,
  SHAPES,
  suggestLook,
  typeConflict,
  typedColourField,
  UNITS_BY_SHAPE,
  type Look,
  type RepairType,
  type Shape,
} from '@repair-record/core';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toastProblem, toastSuccess } from '@/components/common/overlays/toasts';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { changedFields } from '@/services/changedFields';
import { describeProblem } from '@/services/describeError';
import { newId } from '@/services/newId';
import { save } from '@/services/sync/current';
import { plotsHoldingShape, usePlotCounts } from './plotCounts';
import { confirmUnitChange, offerArchiving } from './questions';

export const TYPED_RULES = { name: { onDynamic: nameField }, hex: { onDynamic: typedColourField } };

export type TypedField = keyof typeof TYPED_RULES;

function newType(types: readonly RepairType[], drawn: readonly RepairType[]): RepairType {
  const [shape] = SHAPES;
  return {
    id: newId(),
    updatedAt: '',
    name: '',
    shape,
    unit: UNITS_BY_SHAPE[shape][0],
    ...suggestLook(shape, drawn),
    archived: false,
    sortOrder: nextSortOrder(types),
  };
}

const typeOf = ({ hex, ...type }: RepairType & { hex: string }): RepairType => ({
  ...type,
  name: type.name.trim(),
});

/** Editing `saved`, or a new type where there is none. */
export function useTypeForm(saved: RepairType | undefined, types: readonly RepairType[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plotCounts = usePlotCounts();
  // An archived type's look is free again only if it is on no drawing.
  const drawn = useMemo(
    () => types.filter(({ id, archived }) => !archived || plotCounts.get(id)),
    [types, plotCounts],
  );
  const [opened] = useState(() => saved ?? newType(types, drawn));
  const [fault, setFault] = useState<{ field: TypedField }>();
  const lookChosen = useRef(saved !== undefined);

  const form = useForm({
    // `hex` is the text in its field, and `colour` the last whole colour that it spelt.
    defaultValues: { ...opened, hex: opened.colour },
    onSubmitMeta: { archived: opened.archived },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value, meta }): Promise<void> => submit({ ...typeOf(value), ...meta }),
    onSubmitInvalid: ({ formApi }) =>
      setFault({ field: formApi.getFieldMeta('name')?.isValid ? 'hex' : 'name' }),
  });
  const draft = typeOf(useStore(form.store, (state) => state.values));
  const saving = useStore(form.store, (state) => state.isSubmitting);
  const leave = useDiscardGuard(Object.keys(changedFields(opened, draft)).length > 0);

  const submitAs = (archived: boolean) => form.handleSubmit({ archived });

  /** Explains, and offers archiving, where plots hold the type to its shape. */
  function shapeIsBlocked(shape: Shape): boolean {
    const plotCount = plotsHoldingShape(opened.id);
    if (!saved || !plotCount || shape === saved.shape) return false;
    void offerArchiving(saved, plotCount).then((archive) => {
      setShape(saved.shape);
      if (archive) void submitAs(true);
    });
    return true;
  }

  async function submit(type: RepairType): Promise<void> {
    // Only what was edited is sent, so another administrator's change meanwhile is kept.
    const changes = saved ? changedFields(opened, type) : type;
    const result = { ...(saved ?? type), ...changes };
    const conflict = typeConflict(result, types);
    if (conflict === 'name-taken') return setFault({ field: 'name' });
    if (conflict) return toastProblem(describeProblem(conflict));
    if (shapeIsBlocked(result.shape)) return;
    if (saved && result.unit !== saved.unit && !(await confirmUnitChange(saved, result.unit)))
      return;
    // The server settles the key letter. This one serves until it has.
    const newMark = !saved || markOf(saved) !== markOf(result);
    const key = newMark && { keyIndexes: keyIndexesOnSaving(result, types) };
    if (Object.keys(changes).length > 0) save('repairType', { ...changes, ...key, id: type.id });
    if (type.archived !== opened.archived) {
      toastSuccess(
        t(type.archived ? 'repairTypes.archivedDone' : 'repairTypes.restoredDone', {
          name: type.name,
        }),
      );
    }
    leave(() => navigation.navigate('Tabs', { screen: 'RepairTypes' }, { pop: true }));
  }

  function showLook({ colour, symbol }: Partial<Look>) {
    if (symbol) form.setFieldValue('symbol', symbol);
    if (!colour) return;
    form.setFieldValue('colour', colour);
    form.setFieldValue('hex', colour);
  }

  function setShape(shape: Shape) {
    const units = UNITS_BY_SHAPE[shape];
    if (shape === form.getFieldValue('shape')) return;
    form.setFieldValue('shape', shape);
    form.setFieldValue('unit', shape === opened.shape ? opened.unit : units[0]);
    if (!lookChosen.current) showLook(suggestLook(shape, drawn));
  }

  return {
    form,
    draft,
    /** The types whose looks are taken. */
    drawn,
    nameTaken: isNameTaken({ ...draft, archived: false }, types),
    /** The field that stopped the last save. It is a new object at each try. */
    fault,
    saving,
    submitAs,
    chooseShape(shape: Shape) {
      if (!shapeIsBlocked(shape)) setShape(shape);
    },
    chooseLook(look: Partial<Look>) {
      lookChosen.current = true;
      showLook(look);
    },
    typeHex(hex: string) {
      lookChosen.current = true;
      form.setFieldValue('hex', hex);
      form.setFieldValue('colour', (last) => readColour(hex) ?? last);
    },
  };
}

export type TypeForm = ReturnType<typeof useTypeForm>;
