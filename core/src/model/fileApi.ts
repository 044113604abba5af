export interface StoredImage {
  imageRef: string;
  widthPx: number;
  heightPx: number;
}

export interface StoredPdf {
  pdfRef: string;
  pageCount: number;
}
