import { collectGarbage } from '../workers/collectGarbage';
import type { SheetPlan } from './layout';
import { Paper, type PrintedImage } from './Paper';
import { pagePainters } from './sheet';

/** One is painted while the other is encoded. A third is a little quicker, but takes 60 MB more. */
const PAPERS = 2;

/** Each drawing's pages, as pictures. */
export async function printSheets(
  sheets: readonly { plan: SheetPlan; imagePath: string }[],
  onPage: () => void,
): Promise<PrintedImage[][]> {
  const printed: Promise<PrintedImage>[][] = [];
  const inUse: { paper: Paper; picture: Promise<PrintedImage> }[] = [];
  for (const { plan, imagePath } of sheets) {
    const pictures = [];
    for (const paint of await pagePainters(plan, imagePath)) {
      const oldest = inUse.length === PAPERS ? inUse.shift() : undefined;
      await oldest?.picture;
      const paper = oldest?.paper.size === plan.size ? oldest.paper : new Paper(plan.size);
      paint(paper);
      const picture = paper.toJpeg();
      inUse.push({ paper, picture });
      pictures.push(picture);
      onPage();
    }
    printed.push(pictures);
    await collectGarbage();
  }
  return Promise.all(printed.map((pictures) => Promise.all(pictures)));
}
