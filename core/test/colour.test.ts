import { differenceCiede2000, hsl, wcagContrast } from 'culori';
import { describe, expect, test } from 'vitest';
import {
  clearLook,
  colourAsSeen,
  isFaint,
  nearClash,
  readColour,
  SUGGESTED_COLOURS,
  suggestLook,
  typeConflict,
  withFreeLook,
  withFreeName,
} from '../src/marks/colour';
import { haloColour } from '../src/marks';
import { SHAPES, starterTypes, SYMBOLS } from '../src/model';

const starters = starterTypes('en').map((type) => ({ ...type, id: type.name }));
const named = (name) => starters.find((type) => type.name === name);
const pairsOf = (list) => list.flatMap((a, index) => list.slice(0, index).map((b) => [a, b]));

// Machado, Oliveira and Fernandes (2009) at full severity, applied here without the code under test.
const MATRICES = {
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
};
function simulate(hex, matrix) {
  const linear = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  const [r, g, b] = matrix.map((row) =>
    Math.min(1, Math.max(0, row[0] * linear[0] + row[1] * linear[1] + row[2] * linear[2])),
  );
  return { mode: 'lrgb', r, g, b };
}
const ciede2000 = differenceCiede2000();
const blindGap = (a, b) =>
  Math.min(...Object.values(MATRICES).map((m) => ciede2000(simulate(a, m), simulate(b, m))));
const closestSharingSymbol = (types) =>
  Math.min(
    ...pairsOf(types)
      .filter(([a, b]) => a.symbol === b.symbol)
      .map(([a, b]) => blindGap(a.colour, b.colour)),
  );

function accept(start, shapes) {
  const types = [...start];
  for (const shape of shapes) types.push({ shape, ...suggestLook(shape, types) });
  return types;
}
function randomShapes(seed, length) {
  let state = seed * 7919;
  return Array.from({ length }, () => SHAPES[(state = (state * 48271) % 2147483647) % 3]);
}

describe('suggested colours', () => {
  test('start with the starters, differ, and show on white', () => {
    expect(SUGGESTED_COLOURS.slice(0, 10)).toEqual(starters.map((type) => type.colour));
    expect(SUGGESTED_COLOURS.length).toBeGreaterThanOrEqual(16);
    for (const colour of SUGGESTED_COLOURS) {
      const halo = isFaint(colour) ? haloColour(colour) : 'white';
      expect(wcagContrast(colour, halo)).toBeGreaterThanOrEqual(3);
    }
    for (const [a, b] of pairsOf(SUGGESTED_COLOURS)) {
      expect(ciede2000(a, b)).toBeGreaterThan(12);
      expect(blindGap(a, b)).toBeGreaterThan(7.5);
    }
  });

  test('only an orange and a yellow rely on a dark halo', () => {
    const hues = SUGGESTED_COLOURS.filter(isFaint).map((colour) => Math.round(hsl(colour).h));
    expect(hues).toEqual([39, 54]);
  });

  test('pale colours are faint', () => {
    expect(['#FFFFFF', '#FFFF00', '#999900'].map(isFaint)).toEqual([true, true, false]);
  });
});

describe('colour vision', () => {
  test.each(Object.keys(MATRICES))('%s is simulated in linear RGB', (vision) => {
    for (const colour of SUGGESTED_COLOURS) {
      expect(
        ciede2000(colourAsSeen(colour, vision), simulate(colour, MATRICES[vision])),
      ).toBeLessThan(0.6);
    }
  });

  test('grey keeps the luminance, and full colour changes nothing', () => {
    expect(colourAsSeen('#FF0000', 'grey')).toBe('#7F7F7F');
    expect(colourAsSeen('#229977', 'colour')).toBe('#229977');
  });
});

describe.each([
  ['after the starters', starters],
  ['from nothing', []],
])('accepting each suggestion %s', (_, start) => {
  const mixes = [
    ...SHAPES.map((shape) => [`all ${shape}s`, Array(20).fill(shape)]),
    ...Array.from({ length: 12 }, (_, seed) => [`mix ${seed + 1}`, randomShapes(seed + 1, 20)]),
  ];

  test.each(mixes)('20 types, %s', (_, shapes) => {
    const types = accept(start, shapes);
    for (const shape of SHAPES) {
      const firstFive = types.filter((type) => type.shape === shape).slice(0, 5);
      expect(new Set(firstFive.map((type) => type.symbol)).size).toBe(firstFive.length);
    }
    expect(closestSharingSymbol(types)).toBeGreaterThanOrEqual(11);
    expect(types.filter((type) => isFaint(type.colour))).toEqual([]);
  });

  test('40 types have no near clash and no colour twice; 60 stay well apart', () => {
    const types = accept(start, randomShapes(99, 60 - start.length));
    const forty = types.slice(0, 40);
    forty.forEach((type, index) => expect(nearClash(type, forty.slice(0, index))).toBeNull());
    expect(new Set(forty.map((type) => type.colour)).size).toBe(40);
    expect(closestSharingSymbol(types)).toBeGreaterThan(8);
  });
});

test('an archived type keeps its look from new types, since its plots stay drawn', () => {
  const archived = starters.map((type) => ({ ...type, archived: true }));
  expect(suggestLook('line', archived)).toEqual(suggestLook('line', starters));
  expect(nearClash({ ...named('Wide crack'), id: 'new' }, archived).other.name).toBe('Wide crack');
});

describe('a new type that arrives second', () => {
  const first = { id: 'a', name: 'Rust', shape: 'line', ...suggestLook('line', starters) };
  const others = [...starters, first];

  test('gets a clear look if its own is taken, and else keeps it', () => {
    const second = withFreeLook({ ...first, id: 'b', name: 'Stain' }, others);
    expect(nearClash(second, others)).toBeNull();
    expect(second).toMatchObject({ id: 'b', name: 'Stain', shape: 'line' });
    expect(withFreeLook(second, others)).toBe(second);
  });

  test('is numbered if its name is taken, within the limit on names', () => {
    const second = withFreeName({ ...first, id: 'b', name: 'RUST' }, others);
    expect(second.name).toBe('RUST (2)');
    expect(withFreeName({ ...first, id: 'c' }, [...others, second]).name).toBe('Rust (3)');
    const long = { ...first, name: `x${'𠮷'.repeat(99)}` };
    expect(withFreeName({ ...long, id: 'b' }, [long]).name).toBe(`x${'𠮷'.repeat(97)} (2)`);
  });
});

describe('conflicts', () => {
  const wide = named('Wide crack');
  const fresh = { name: 'New', shape: 'line', symbol: 'cross', colour: '#000000' };

  test.each([
    ['a free name and look', fresh, null],
    ['a type beside itself', wide, null],
    [
      'a name in another case, width and spacing',
      { ...fresh, name: 'ｗｉｄｅ　 CRACK' },
      'name-taken',
    ],
    ['the same look', { ...fresh, symbol: 'triangle', colour: '#cc2244' }, 'look-taken'],
    ['that look on another shape', { ...wide, id: 'new', name: 'New', shape: 'area' }, null],
    ['an archived copy', { ...wide, id: 'new', archived: true }, null],
  ])('%s', (_, type, conflict) => expect(typeConflict(type, starters)).toBe(conflict));

  test('an archived type’s name and look are not refused', () => {
    expect(typeConflict({ ...wide, id: 'new' }, [{ ...wide, archived: true }])).toBeNull();
  });
});

describe('near clashes', () => {
  test('no starter has one', () => {
    for (const type of starters) expect(nearClash(type, starters)).toBeNull();
  });

  test.each([
    ['triangle', '#C82848', 'colour'],
    ['triangle', '#778833', 'deuteranopia'],
    ['cross', '#CC2244', 'colour'],
  ])('a line with %s in %s is taken for Wide crack in %s', (symbol, colour, vision) => {
    const type = { shape: 'line', symbol, colour };
    expect(nearClash(type, starters)).toEqual({ other: named('Wide crack'), vision });
  });

  test('the fix keeps the colour where a spare symbol is enough', () => {
    const type = { shape: 'line', symbol: 'triangle', colour: '#778833' };
    expect(clearLook(type, starters).colour).toBe('#778833');
  });

  test('the fix clears every clash among 30 types', () => {
    const types = accept(starters, randomShapes(5, 20));
    types.forEach(({ shape, colour }, index) => {
      const type = { shape, colour, symbol: SYMBOLS[index % 5] };
      expect(nearClash({ shape, ...clearLook(type, types) }, types)).toBeNull();
    });
  });
});

test.each([
  ['#229977', '#229977'],
  [' cc2244 ', '#CC2244'],
  ['＃ｃｃ２２４４', '#CC2244'],
  ['f80', '#FF8800'],
  ['', null],
  ['22997', null],
  ['22997788', null],
  ['red', null],
])('the typed colour "%s" is %s', (typed, colour) => expect(readColour(typed)).toBe(colour));
