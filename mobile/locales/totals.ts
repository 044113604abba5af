import { defineText } from './defineText';

export const totals = defineText({}, {});
