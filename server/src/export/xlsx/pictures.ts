import type { Zippable } from 'fflate';
import type { Feature } from 'write-excel-file/node';
import { getSelfClosingTagMarkup as tag } from 'write-excel-file/utility';
import type { FileContent, PlacedPicture, PrintedSheet } from './printedSheet';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EMU_PER_MM = 36_000;
const emu = (mm = 0) => Math.round(mm * EMU_PER_MM);

/** Anchored to one cell with its own size, so that no row or column can stretch it. */
function anchor(
  { picture, row, column, offsetMm, description = '' }: PlacedPicture,
  index: number,
) {
  const size = { cx: emu(picture.widthMm), cy: emu(picture.heightMm) };
  return [
    '<xdr:oneCellAnchor><xdr:from>',
    `<xdr:col>${column}</xdr:col><xdr:colOff>${emu(offsetMm?.x)}</xdr:colOff>`,
    `<xdr:row>${row}</xdr:row><xdr:rowOff>${emu(offsetMm?.y)}</xdr:rowOff>`,
    '</xdr:from>',
    tag('xdr:ext', size),
    '<xdr:pic><xdr:nvPicPr>',
    tag('xdr:cNvPr', { id: index + 1, name: `Picture ${index + 1}`, descr: description }),
    '<xdr:cNvPicPr><a:picLocks noChangeAspect="1"/></xdr:cNvPicPr></xdr:nvPicPr><xdr:blipFill>',
    `<a:blip xmlns:r="${RELATIONSHIPS}" r:embed="rId${index + 1}"/>`,
    '<a:stretch><a:fillRect/></a:stretch></xdr:blipFill><xdr:spPr>',
    `<a:xfrm><a:off x="0" y="0"/>${tag('a:ext', size)}</a:xfrm>`,
    '<a:prstGeom prst="rect"><a:avLst/></a:prstGeom></xdr:spPr></xdr:pic>',
    '<xdr:clientData/></xdr:oneCellAnchor>',
  ].join('');
}

/**
 * In place of write-excel-file's own `images`, which stores a swatch again for each row, under
 * file names that some readers, such as exceljs, pass over.
 */
export function pictures(sheets: readonly PrintedSheet[]) {
  const distinct = new Set(sheets.flatMap((sheet) => sheet.pictures.map(({ picture }) => picture)));
  const paths = new Map(
    [...distinct].map((picture, n) => [
      picture,
      `media/image${n + 1}.${picture.contentType.split('/')[1]}`,
    ]),
  );
  const link = ({ picture }: PlacedPicture, index: number) =>
    tag('Relationship', {
      Id: `rId${index + 1}`,
      Type: `${RELATIONSHIPS}/image`,
      Target: `../${paths.get(picture)}`,
    });
  const contentType = (format: string) =>
    tag('Default', { Extension: format, ContentType: `image/${format}` });

  const feature: Feature<FileContent> = {
    files: {
      transform: {
        '[Content_Types].xml': { insert: () => ['jpeg', 'png'].map(contentType).join('') },
        'xl/drawings/drawing{id}.xml': {
          insert: (_, { sheetIndex }) => sheets[sheetIndex].pictures.map(anchor).join(''),
        },
        'xl/drawings/_rels/drawing{id}.xml.rels': {
          insert: (_, { sheetIndex }) => sheets[sheetIndex].pictures.map(link).join(''),
        },
      },
    },
  };
  // Pictures are compressed already.
  const files: Zippable = Object.fromEntries(
    [...paths].map(([{ image }, path]) => [`xl/${path}`, [image, { level: 0 }]]),
  );
  return { feature, files };
}
