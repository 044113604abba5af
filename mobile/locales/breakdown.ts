import { defineText } from './defineText';

export const breakdown = defineText({}, {});
