const MAX_LENGTH = 31;
const ILLEGAL = /[[\]/\\:*?\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\uFFFD]|_(?=x[\da-f]{4}_)/giu;
const KEPT_BY_EXCEL = ['History', '履歴'];

// Excel ignores case, width and kana type when it compares sheet names.
const { compare } = new Intl.Collator('en', { sensitivity: 'accent' });

function shorten(name: string, length: number): string {
  const cut = name.slice(0, length).replace(/\p{Cs}$/u, '');
  return cut.replace(/^['\s]+|['\s]+$/g, '') || '-';
}

/** A legal tab name for each wanted one, unlike each other and the `taken` names. */
export function sheetNames(wanted: readonly string[], taken: readonly string[]): string[] {
  const used = [...KEPT_BY_EXCEL, ...taken];
  return wanted.map((fullName) => {
    const legal = fullName.replace(ILLEGAL, '-');
    let name = shorten(legal, MAX_LENGTH);
    for (let copy = 2; used.some((other) => compare(other, name) === 0); copy++) {
      const suffix = ` (${copy})`;
      name = shorten(legal, MAX_LENGTH - suffix.length) + suffix;
    }
    used.push(name);
    return name;
  });
}
