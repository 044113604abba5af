import { defineText } from './defineText';

export const settlement = defineText({}, {});
