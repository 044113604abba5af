import type { AssignmentFeedback, RepairType } from '../model/entities';
import { normaliseText } from '../model/text';
import type { ItemCells } from './cells';

type Named = Pick<ItemCells, 'item' | 'spec'>;
type ProposedType = Pick<RepairType, 'id' | 'name' | 'archived'>;
type Feedback = Pick<AssignmentFeedback, 'normalisedText' | 'repairTypeId'>;

export interface Proposal {
  repairTypeId: string | null;
  /** `learnt` repeats a correction of this very text; `none` found no type. */
  confidence: 'learnt' | 'high' | 'low' | 'none';
}

const MIN_SHARED_BIGRAMS = 2;

/** What a row is matched and remembered by. */
export const matchText = ({ item, spec }: Named): string => normaliseText(item + spec);

function bigramsOf(text: string): Set<string> {
  const characters = [...text];
  return new Set(characters.slice(1).map((character, index) => characters[index] + character));
}

const sharedCount = (bigrams: readonly string[], known: ReadonlySet<string>): number =>
  bigrams.reduce((count, bigram) => count + Number(known.has(bigram)), 0);

/** Whether the row has at least half of the text that it matches best. */
function coversBestText(bigrams: readonly string[], texts: readonly Set<string>[]): boolean {
  const matches = texts.map((text) => ({ shared: sharedCount(bigrams, text), size: text.size }));
  const [best] = matches.sort((a, b) => b.shared - a.shared || a.size - b.size);
  return best !== undefined && best.shared * 2 >= best.size;
}

/** Indexes the types and corrections once, for proposing a type for many rows. */
export function createProposer(
  types: readonly ProposedType[],
  feedback: readonly Feedback[],
): (row: Named) => Proposal {
  const learnt = new Map(feedback.map((entry) => [entry.normalisedText, entry.repairTypeId]));
  const candidates = types
    .filter((type) => !type.archived)
    .map(({ id, name }) => {
      const taught = feedback.filter((entry) => entry.repairTypeId === id);
      const texts = [normaliseText(name), ...taught.map((entry) => entry.normalisedText)].map(
        bigramsOf,
      );
      return { id, name, texts, known: new Set(texts.flatMap((text) => [...text])) };
    })
    .sort((a, b) => a.known.size - b.known.size || (a.name < b.name ? -1 : 1));

  return (row) => {
    const text = matchText(row);
    const corrected = learnt.get(text);
    if (corrected === null || (corrected && candidates.some(({ id }) => id === corrected))) {
      return { repairTypeId: corrected, confidence: 'learnt' };
    }
    const bigrams = [...bigramsOf(text)];
    const scores = candidates.map(({ known }) => sharedCount(bigrams, known));
    const top = Math.max(MIN_SHARED_BIGRAMS, ...scores);
    const [best, runnerUp] = candidates.filter((_, index) => scores[index] === top);
    if (!best) return { repairTypeId: null, confidence: 'none' };
    // Where only the alphabet decides between two types, the proposal is a guess.
    const isSure = runnerUp?.known.size !== best.known.size && coversBestText(bigrams, best.texts);
    return { repairTypeId: best.id, confidence: isSure ? 'high' : 'low' };
  };
}

export const proposeType = (
  row: Named,
  types: readonly ProposedType[],
  feedback: readonly Feedback[],
): Proposal => createProposer(types, feedback)(row);
