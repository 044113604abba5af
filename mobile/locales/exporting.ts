import { defineText } from './defineText';

export const exporting = defineText({}, {});
