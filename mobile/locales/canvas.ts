import { defineText } from './defineText';

export const canvas = defineText({}, {});
