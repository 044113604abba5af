import { defineText } from './defineText';

export const drawings = defineText({}, {});
