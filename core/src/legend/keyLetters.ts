import { markOf, type KeyIndexes, type Mark, type RepairType } from '../model/entities';
import { byTypeOrder } from '../model/order';

/** Without the letters that a photocopy turns into a digit or the count's ×. */
const ALPHABET = 'ABCDEFGHJKLMNPRTUVWY';

/** A, B, C …, then AA, AB …. */
function nthLetter(index: number): string {
  const { length } = ALPHABET;
  const prefix = index < length ? '' : nthLetter(Math.floor(index / length) - 1);
  return prefix + ALPHABET[index % length];
}

function lowestFree(holders: ReadonlyMap<number, string>): number {
  let index = 0;
  while (holders.has(index)) index++;
  return index;
}

/**
 * Which type holds each letter of a mark. Types stored without one take the lowest that are free,
 * in list order, which gives the letters that they have always printed.
 */
function holdersOf(mark: Mark, types: readonly RepairType[]): Map<number, string> {
  const holders = new Map<number, string>();
  const unlettered: RepairType[] = [];
  for (const type of types) {
    const index = type.keyIndexes?.[mark];
    if (index !== undefined && !holders.has(index)) holders.set(index, type.id);
    else if (markOf(type) === mark) unlettered.push(type);
  }
  for (const { id } of unlettered.sort(byTypeOrder)) holders.set(lowestFree(holders), id);
  return holders;
}

/** The letter, by id, of each of `shown` that shares its mark with another of them. */
export function keyLettersAmong(
  shown: readonly RepairType[],
  types: readonly RepairType[],
): Map<string, string> {
  const letters = new Map<string, string>();
  const marks = shown.map(markOf);
  for (const mark of new Set(marks.filter((mark, at) => marks.indexOf(mark) < at))) {
    const alike = new Set(shown.filter((_, at) => marks[at] === mark).map(({ id }) => id));
    for (const [index, id] of holdersOf(mark, types)) {
      if (alike.has(id)) letters.set(id, nthLetter(index));
    }
  }
  return letters;
}

/** The letter of each type that has a look-alike anywhere in the company. */
export const companyKeyLetters = (types: readonly RepairType[]): Map<string, string> =>
  keyLettersAmong(types, types);

/**
 * What `type` stores when it is saved among `types`, which include its earlier version. It keeps
 * every letter that it has had, so that none passes to another type. For a mark that is new to it,
 * it keeps the letter that it comes with if that is free, and else takes the next.
 */
export function keyIndexesOnSaving(type: RepairType, types: readonly RepairType[]): KeyIndexes {
  const earlier = types.find(({ id }) => id === type.id);
  const marks = [earlier ?? type, type].flatMap((version) => [
    ...(Object.keys(version.keyIndexes ?? {}) as Mark[]),
    markOf(version),
  ]);
  return Object.fromEntries(
    marks.map((mark) => {
      const holders = holdersOf(mark, types);
      const held = [...holders].find(([, id]) => id === type.id)?.[0];
      const brought = type.keyIndexes?.[mark];
      const isFree = brought !== undefined && !holders.has(brought);
      return [mark, held ?? (isFree ? brought : lowestFree(holders))];
    }),
  );
}
