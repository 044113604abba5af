import { accounts } from './accounts';
import { breakdown } from './breakdown';
import { drawings } from './drawings';
import { exporting } from './exporting';
import { general } from './general';
import { plots } from './plots';
import { repairTypes } from './repairTypes';
import { sync } from './sync';

/** By problem code: schema rules, server errors and refused changes. */
export const problems = {
  en: {
    ...accounts.en,
    ...breakdown.en,
    ...drawings.en,
    ...exporting.en,
    ...general.en,
    ...plots.en,
    ...repairTypes.en,
    ...sync.en,
  },
  ja: {
    ...accounts.ja,
    ...breakdown.ja,
    ...drawings.ja,
    ...exporting.ja,
    ...general.ja,
    ...plots.ja,
    ...repairTypes.ja,
    ...sync.ja,
  },
};
