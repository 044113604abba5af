import type { Language } from '@repair-record/core';
import { i18n } from '@/locales';
import { readPreference, writePreference } from '../storage/preferences';

export async function restoreLanguage(): Promise<void> {
  const language = await readPreference('language');
  if (language) await i18n.changeLanguage(language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await writePreference('language', language).finally(() => i18n.changeLanguage(language));
}
