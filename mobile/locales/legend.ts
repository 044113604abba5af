import { defineText } from './defineText';

export const legend = defineText({}, {});
