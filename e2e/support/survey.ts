import { existsSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';
import { blankImage } from './api';
import { hasSamples, samplePath } from './samples';

/** 420 generated plots of real sizes, in the pixels of a real sheet. */
export const SURVEY = JSON.parse(
  readFileSync(resolve(ROOT, 'core/test/cases/survey.json'), 'utf8'),
);

// Rendering the page takes seconds, so tests share one picture of it.
const RENDERED_SHEET = resolve(ROOT, 'build/survey-sheet');

/** The survey's sheet, or without the samples a blank one of its size. */
export async function surveyImage(api) {
  if (!hasSamples) return api.upload('/images', await blankImage(SURVEY.widthPx, SURVEY.heightPx));
  if (!existsSync(RENDERED_SHEET)) {
    const { pdfRef } = await api.upload('/pdfs', readFileSync(samplePath(SURVEY.file)));
    const { imageRef } = await api.call('POST', `/pdfs/${pdfRef}/pages/${SURVEY.page}`);
    const partial = `${RENDERED_SHEET}.${imageRef}`;
    await mkdir(dirname(partial), { recursive: true });
    await writeFile(partial, (await api.request('GET', `/files/${imageRef}`)).body);
    await rename(partial, RENDERED_SHEET);
  }
  return api.upload('/images', readFileSync(RENDERED_SHEET));
}

/** Adds the survey's drawing to a property, with `plots` given as in the survey. */
export async function addSurvey(api, property, { plots = SURVEY.plots, ...fields } = {}) {
  const drawing = await api.save('drawing', {
    propertyId: property.id,
    name: 'Elevations',
    kind: 'elevation',
    metresPerPixel: SURVEY.metresPerPixel,
    ...(await surveyImage(api)),
    ...fields,
  });
  const types = await api.typesByName();
  const typed = plots.map((plot) => ({ ...plot, type: types[plot.type] }));
  return { drawing, types, plots: await api.addPlots(drawing, typed) };
}
