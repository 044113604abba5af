import type { Language } from '@repair-record/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './accounts';
import { breakdown } from './breakdown';
import { canvas } from './canvas';
import { common } from './common';
import { drawings } from './drawings';
import { exporting } from './exporting';
import { legend } from './legend';
import { pdf } from './pdf';
import { problems } from './problems';
import { properties } from './properties';
import { repairTypes } from './repairTypes';
import { settlement } from './settlement';
import { sync } from './sync';
import { totals } from './totals';

const FEATURES = {
  accounts,
  breakdown,
  canvas,
  common,
  drawings,
  exporting,
  legend,
  pdf,
  problems,
  properties,
  repairTypes,
  settlement,
  sync,
  totals,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof FEATURES]: (typeof FEATURES)[Name]['en'] } };
  }
}

const resourcesIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(FEATURES).map(([name, text]) => [name, text[language]]),
  ),
});

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
  lng: getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'ja' ? 'ja' : 'en');
