/** A paste that cannot be read as a whole. The app translates `code`. */
export class PasteRefusal extends Error {
  constructor(readonly code: 'paste-too-many-rows' | 'paste-too-large') {
    super(code);
  }
}
