import { printSheet, type PrintedImage, type SheetPlan } from '../print';
import { collectGarbage } from '../workers/collectGarbage';

/** Each drawing's pages. One is painted while the one before it is encoded on another thread. */
export async function printDrawings(
  drawings: readonly { plan: SheetPlan; imagePath: string }[],
  onPage: () => void,
): Promise<PrintedImage[][]> {
  const printed: Promise<PrintedImage>[][] = [];
  let previous: Promise<PrintedImage> | undefined;
  for (const { plan, imagePath } of drawings) {
    const pages = [];
    for await (const { picture } of printSheet(plan, imagePath)) {
      await previous;
      pages.push((previous = picture));
      await collectGarbage();
      onPage();
    }
    printed.push(pages);
  }
  return Promise.all(printed.map((pages) => Promise.all(pages)));
}
