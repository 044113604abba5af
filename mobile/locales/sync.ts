import { defineText } from './defineText';

export const sync = defineText({}, {});
