const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  imageBytes: 25 * MEGABYTE,
  imagePixels: 150_000_000,
  imageDecodeBytes: 300_000_000,
  displayEdgePx: 4096,
  pdfBytes: 100 * MEGABYTE,
  pdfPages: 50,
  pdfEdgePx: 2400,
  verticesPerPlot: 2000,
  pointCount: 9999,
  tapedMetres: 1000,
  changesPerPush: 1000,
  pushBytes: 8 * MEGABYTE,
  nameLength: 200,
  noteLength: 5000,
  pasteRows: 500,
  minPasswordLength: 10,
} as const;
