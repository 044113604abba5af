import type { Feature } from 'write-excel-file/node';
import {
  findElement,
  getCellAddress,
  getOrderOfSiblings,
  getSelfClosingTagMarkup as tag,
  insertElementMarkupAccordingToOrderOfSiblings,
  sanitizeTextContent,
  setMarkupInsideElement,
} from 'write-excel-file/utility';
import {
  MARGIN_MM,
  MM_PER_INCH,
  type FileContent,
  type PrintedSheet,
  type PrintSetup,
} from './printedSheet';

const TABLE_MARGIN_MM = 15;
const LAST_COLUMN = 16_383;
const PAPER_CODES = { A3: 8, A4: 9 };

function rowBreaks(rows: number[]): string {
  const breaks = rows.map((id) => tag('brk', { id, max: LAST_COLUMN, man: 1 })).join('');
  return `<rowBreaks count="${rows.length}" manualBreakCount="${rows.length}">${breaks}</rowBreaks>`;
}

/** Fitting to the width alone never enlarges, and unlike fitting to the height it keeps page breaks. */
function setupElements({ paper, orientation, table, breaksBefore = [] }: PrintSetup): string[] {
  const side = MARGIN_MM / MM_PER_INCH;
  const end = table ? TABLE_MARGIN_MM / MM_PER_INCH : side;
  return [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    tag('printOptions', { horizontalCentered: 1, verticalCentered: table ? 0 : 1 }),
    tag('pageMargins', {
      left: side,
      right: side,
      top: end,
      bottom: end,
      header: side,
      footer: side,
    }),
    tag('pageSetup', {
      paperSize: PAPER_CODES[paper],
      orientation,
      fitToWidth: table?.pagesWide ?? 1,
      fitToHeight: 0,
    }),
    ...(table ? ['<headerFooter><oddFooter>&amp;C&amp;P / &amp;N</oddFooter></headerFooter>'] : []),
    ...(breaksBefore.length > 0 ? [rowBreaks(breaksBefore)] : []),
  ];
}

function printTitles({ sheet, print: { table } }: PrintedSheet, index: number): string {
  if (!table) return '';
  const lastColumn = getCellAddress(0, table.headColumns - 1).replace(/\d+$/, '');
  const ranges = [`'${sheet}'!$1:$${table.headRows}`];
  if (table.pagesWide > 1) ranges.unshift(`'${sheet}'!$A:$${lastColumn}`);
  const titles = sanitizeTextContent(ranges.join(','));
  return `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${titles}</definedName>`;
}

/** write-excel-file's plug-in for paper size, fitting and repeated heads. */
export function printSetup(sheets: readonly PrintedSheet[]): Feature<FileContent> {
  const order = getOrderOfSiblings('xl/worksheets/sheet{id}.xml', 'worksheet') ?? [];
  const insert = (xml: string, element: string) =>
    insertElementMarkupAccordingToOrderOfSiblings(xml, element, order, 'worksheet');
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          transform: (xml, _, { sheetIndex }) =>
            setupElements(sheets[sheetIndex].print).reduce(insert, xml),
        },
        'xl/workbook.xml': {
          transform(xml) {
            const names = findElement(xml, 'definedNames');
            return names
              ? setMarkupInsideElement(xml, names, sheets.map(printTitles).join(''))
              : xml;
          },
        },
      },
    },
  };
}
