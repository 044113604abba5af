import { PDFDocument, rgb } from 'pdf-lib';

/** A3 pages. Page n is white but for its left half, whose red channel is 4n. */
export async function numberedPdf(pageCount) {
  const document = await PDFDocument.create();
  for (let number = 1; number <= pageCount; number++) {
    const color = rgb((number * 4) / 255, 0.5, 0.8);
    document.addPage([1190, 842]).drawRectangle({ x: 0, y: 0, width: 595, height: 842, color });
  }
  return Buffer.from(await document.save());
}

/** One page that draws the same lines `repeats` to the fourth power times. */
export async function slowPdf(repeats) {
  const document = await PDFDocument.create();
  const { context } = document;
  const form = (content, inner) =>
    context.register(
      context.flateStream(content, {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, 600, 800],
        Resources: inner ? { XObject: { X: inner } } : {},
      }),
    );
  let nested = form('0 0 m 600 800 l 600 0 l 0 800 l B');
  for (let depth = 0; depth < 4; depth++) nested = form('/X Do '.repeat(repeats), nested);
  const page = document.addPage([600, 800]);
  page.node.set(context.obj('Resources'), context.obj({ XObject: { X: nested } }));
  page.node.set(context.obj('Contents'), context.register(context.flateStream('/X Do')));
  return Buffer.from(await document.save());
}
