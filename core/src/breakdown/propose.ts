import type { AssignmentFeedback, RepairType } from '../model/entities';
import { normaliseText } from '../model/text';
import { unitsAgree } from '../quantities/units';
import type { ItemCells } from './cells';

type Named = Pick<ItemCells, 'item' | 'spec'>;
type ProposedRow = Named & Partial<Pick<ItemCells, 'unit'>>;
type ProposedType = Pick<RepairType, 'id' | 'name' | 'unit' | 'archived'>;
type Feedback = Pick<AssignmentFeedback, 'normalisedText' | 'repairTypeId'>;

export interface Proposal {
  repairTypeId: string | null;
  /** `learnt` repeats a choice for this very text; `none` found no type. */
  confidence: 'learnt' | 'high' | 'low' | 'none';
}

export interface Advice extends Proposal {
  /** Beside a guess: the likeliest other type, or null if that is none. */
  alternativeId?: string | null;
}

const MIN_SHARED_BIGRAMS = 2;
const MOST_OF_A_NAME = 2 / 3;
const ENOUGH_TO_OFFER = 0.6;

/** What a row is matched and remembered by. */
export const matchText = ({ item, spec }: Named): string => normaliseText(item + spec);

/** The distinct runs of so many characters. */
function runsOf(text: string, length: number): Set<string> {
  const characters = [...text];
  return new Set(
    characters.slice(length - 1).map((_, at) => characters.slice(at, at + length).join('')),
  );
}

function sharedCount(runs: ReadonlySet<string>, known: ReadonlySet<string>): number {
  let count = 0;
  for (const run of runs) if (known.has(run)) count++;
  return count;
}

const shareOf = (name: ReadonlySet<string>, row: ReadonlySet<string>): number =>
  name.size === 0 ? 0 : sharedCount(name, row) / name.size;

/** Indexes the types and corrections once, for proposing a type for many rows. */
export function createProposer(
  types: readonly ProposedType[],
  feedback: readonly Feedback[],
): (row: ProposedRow) => Advice {
  const learnt = new Map(feedback.map((entry) => [entry.normalisedText, entry.repairTypeId]));
  const candidates = types
    .filter((type) => !type.archived)
    .map((type) => {
      const text = normaliseText(type.name);
      const taught = feedback.filter((entry) => entry.repairTypeId === type.id);
      const texts = [text, ...taught.map((entry) => entry.normalisedText)];
      const known = new Set(texts.flatMap((each) => [...runsOf(each, 2)]));
      return { type, text, known, bigrams: runsOf(text, 2), trigrams: runsOf(text, 3) };
    })
    .sort((a, b) => a.known.size - b.known.size || (a.type.name < b.type.name ? -1 : 1));
  type Candidate = (typeof candidates)[number];

  return (row) => {
    const text = matchText(row);
    const chosen = learnt.get(text);
    if (chosen === null || (chosen && candidates.some(({ type }) => type.id === chosen))) {
      return { repairTypeId: chosen, confidence: 'learnt' };
    }
    const [bigrams, trigrams] = [runsOf(text, 2), runsOf(text, 3)];
    const scores = candidates.map(({ known }) => sharedCount(bigrams, known));
    const best = candidates[scores.indexOf(Math.max(MIN_SHARED_BIGRAMS, ...scores))];
    if (!best) return { repairTypeId: null, confidence: 'none' };

    // Any long English row has most pairs of a short name by chance, so a fit is counted in threes.
    const fit = (candidate: Candidate): number =>
      text.includes(candidate.text) ? 1 : shareOf(candidate.trigrams, trigrams);
    const agrees = ({ type }: Candidate): boolean => unitsAgree(row.unit ?? '', type.unit);
    const others = candidates.filter((other) => other !== best);
    const isPartOfBest = (other: Candidate): boolean =>
      other.text !== best.text && best.text.includes(other.text);
    const hasRival = others.some((other) => fit(other) >= fit(best) && !isPartOfBest(other));
    if (fit(best) >= MOST_OF_A_NAME && !hasRival && agrees(best)) {
      return { repairTypeId: best.type.id, confidence: 'high' };
    }

    const share = (other: Candidate): number => shareOf(other.bigrams, bigrams);
    const likeness = (other: Candidate): number =>
      fit(other) + share(other) + Number(agrees(other));
    const [alternative] = others
      .filter(
        (other) =>
          fit(other) >= MOST_OF_A_NAME || (share(other) >= ENOUGH_TO_OFFER && agrees(other)),
      )
      .sort((a, b) => likeness(b) - likeness(a));
    return {
      repairTypeId: best.type.id,
      confidence: 'low',
      alternativeId: alternative?.type.id ?? null,
    };
  };
}

export function proposeType(
  row: ProposedRow,
  types: readonly ProposedType[],
  feedback: readonly Feedback[],
): Proposal {
  const { repairTypeId, confidence } = createProposer(types, feedback)(row);
  return { repairTypeId, confidence };
}
