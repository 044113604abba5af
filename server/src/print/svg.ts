import { STROKE_STYLE, type Scene, type ScenePath, type Viewport } from '@repair-record/core';

type Attributes = Record<string, string | number | undefined>;

/** Attribute values are numbers, colours and our own keys: never users' text. */
export function element(name: string, attributes: Attributes, content = ''): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([attribute, value]) => ` ${attribute}="${value}"`);
  return `<${name}${written.join('')}>${content}</${name}>`;
}

export const svgDocument = ({ width, height }: Viewport, content: string): string =>
  element('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, content);

/** `scope` keeps this scene's hatches apart from others' in the same document. */
export function sceneMarkup(scene: Scene, scope: string, left = 0, top = 0): string {
  const path = ({ d, fill = 'none', hatch, stroke, strokeWidth, opacity }: ScenePath) =>
    element('path', {
      d,
      fill: hatch ? `url(#${scope}-${hatch})` : fill,
      stroke,
      'stroke-width': strokeWidth,
      'fill-opacity': opacity,
      'stroke-opacity': opacity,
    });
  const hatches = scene.hatches.map(({ key, size, paths }) =>
    element(
      'pattern',
      { id: `${scope}-${key}`, width: size, height: size, patternUnits: 'userSpaceOnUse' },
      paths.map(path).join(''),
    ),
  );
  return element(
    'g',
    {
      transform: `translate(${Math.round(left)} ${Math.round(top)})`,
      'stroke-linecap': STROKE_STYLE.cap,
      'stroke-linejoin': STROKE_STYLE.join,
      'stroke-miterlimit': STROKE_STYLE.mitreLimit,
    },
    hatches.join('') + scene.paths.map(path).join(''),
  );
}
