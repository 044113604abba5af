import { defineText } from './defineText';

export const pdf = defineText({}, {});
