import { defineText } from './defineText';

export const properties = defineText({}, {});
