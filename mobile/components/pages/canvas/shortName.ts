const WIDE = /[^\u0000-\u024f\uff61-\uff9f]/;
const ALWAYS_WHOLE_EMS = 11;

/** Cuts the middle out of a name longer than `ems`, since similar types differ at their ends. */
export function shortName(name: string, ems: number): string {
  const characters = [...name];
  const width = characters.reduce((sum, character) => sum + (WIDE.test(character) ? 1 : 0.6), 0);
  if (width <= Math.max(ems, ALWAYS_WHOLE_EMS)) return name;
  const eachEnd = Math.max(1, Math.floor((characters.length * (ems - 1)) / width / 2));
  return `${characters.slice(0, eachEnd).join('')}…${characters.slice(-eachEnd).join('')}`;
}
