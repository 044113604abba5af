import { defineText } from './defineText';

export const accounts = defineText({}, {});
