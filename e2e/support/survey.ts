import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';
import { blankImage } from './api';
import { hasSamples, samplePath } from './samples';

/** 420 generated plots of real sizes, in the pixels of a real sheet. */
export const SURVEY = JSON.parse(
  readFileSync(resolve(ROOT, 'core/test/cases/survey.json'), 'utf8'),
);

/** The survey's sheet, or without the samples a blank one of its size. */
export async function surveyImage(api) {
  if (!hasSamples) return api.upload('/images', await blankImage(SURVEY.widthPx, SURVEY.heightPx));
  const { pdfRef } = await api.upload('/pdfs', readFileSync(samplePath(SURVEY.file)));
  return api.call('POST', `/pdfs/${pdfRef}/pages/${SURVEY.page}`);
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
