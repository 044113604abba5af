import { format } from 'date-fns/format';
import { currentLanguage } from '@/locales';

const PATTERNS = { en: 'd MMM yyyy, HH:mm', ja: 'yyyy/MM/dd HH:mm' };

export const dateTimeText = (time: string): string => format(time, PATTERNS[currentLanguage()]);
