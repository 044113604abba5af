import { defineText } from './defineText';

export const repairTypes = defineText({}, {});
