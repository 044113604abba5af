import type { ScaledSize } from 'react-native';
import { sizes } from '@/constants/theme';
import type { PanelPlace } from './Panel';

/** What the header needs for its title and actions in one row: icons, and words that can grow. */
const HEADER_WIDTH = { icons: 460, words: 240 };

/** How the window is shared. No tap on the drawing, the panel or the palette changes it. */
export function screenShares({ width, height, fontScale }: ScaledSize, legendShown: boolean) {
  const narrow = width < HEADER_WIDTH.icons + HEADER_WIDTH.words * fontScale;
  const beside = width > height;
  // In split screen, the legend needs the room of all but one row of the palette.
  const tall = narrow && legendShown && !beside;
  const panel: PanelPlace = beside ? 'beside' : tall ? 'belowTall' : 'below';
  const paletteShare = width < sizes.formWidth ? 0.21 : 0.28;
  return { narrow, panel, paletteHeight: tall ? 0 : height * paletteShare };
}
