export { withFreeLook, withFreeName } from './admit';
export { mostAlike, nearClash } from './clashes';
export {
  isLookTaken,
  isNameTaken,
  rivalsOf,
  sameColour,
  sameLook,
  typeConflict,
  type Look,
} from './conflicts';
export { coloursByHue, isFaint, readColour, SUGGESTED_COLOURS, typedColourField } from './palette';
export { clearLook, suggestLook } from './suggest';
export { colourAsSeen, VISIONS, type Vision } from './vision';
