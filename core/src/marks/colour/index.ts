export { mostAlike, nearClash } from './clashes';
export { rivalsOf, sameColour, sameLook, typeConflict, type Look } from './conflicts';
export { isFaint, readColour, SUGGESTED_COLOURS, typedColourField } from './palette';
export { clearLook, suggestLook } from './suggest';
export { colourAsSeen, VISIONS, type Vision } from './vision';
