import { createCanvas, Path2D, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import { STROKE_STYLE, type Box, type Scene, type Viewport } from '@repair-record/core';
import { fontOf, printable, type TextStyle } from './text';

export const PX_PER_MM = 8;
const JPEG_QUALITY = 88;
export const INK = '#1A1A1A';
export const WHITE = '#FFFFFF';

export interface PrintedImage {
  readonly image: Buffer;
  readonly contentType: 'image/jpeg' | 'image/png';
  readonly widthMm: number;
  readonly heightMm: number;
}

export const inPixels = ({ left, top, width, height }: Box): Box => ({
  left: left * PX_PER_MM,
  top: top * PX_PER_MM,
  width: width * PX_PER_MM,
  height: height * PX_PER_MM,
});

const edgesOf = (box: Box) => Object.values(inPixels(box)) as [number, number, number, number];

/** A surface that is written on in millimetres. */
export class Paper {
  readonly canvas: Canvas;
  private readonly context: SKRSContext2D;

  constructor(readonly size: Viewport) {
    const { width, height } = size;
    this.canvas = createCanvas(Math.round(width * PX_PER_MM), Math.round(height * PX_PER_MM));
    this.context = this.canvas.getContext('2d');
  }

  /** Makes it a blank white page. */
  wipe(): void {
    this.context.reset();
    this.context.fillStyle = WHITE;
    this.context.fillRect(0, 0, this.canvas.width, this.canvas.height);
  }

  /** Paints with the origin moved. */
  from({ left, top }: Pick<Box, 'left' | 'top'>, paint: () => void): void {
    this.context.save();
    this.context.translate(Math.round(left * PX_PER_MM), Math.round(top * PX_PER_MM));
    paint();
    this.context.restore();
  }

  /** Paints only inside `box`. */
  within(box: Box, paint: () => void): void {
    this.context.save();
    this.context.beginPath();
    this.context.rect(...edgesOf(box));
    this.context.clip();
    paint();
    this.context.restore();
  }

  fill(box: Box, colour = INK): void {
    this.context.fillStyle = colour;
    this.context.fillRect(...edgesOf(box));
  }

  outline(box: Box, width: number, colour = INK): void {
    this.context.strokeStyle = colour;
    this.context.lineWidth = width * PX_PER_MM;
    this.context.strokeRect(...edgesOf(box));
  }

  write(
    text: string,
    x: number,
    baseline: number,
    style: TextStyle & { align?: 'left' | 'center' | 'right'; colour?: string },
  ): void {
    this.context.font = fontOf(style.size * PX_PER_MM, style.bold);
    this.context.textAlign = style.align ?? 'left';
    this.context.fillStyle = style.colour ?? INK;
    this.context.fillText(printable(text), x * PX_PER_MM, baseline * PX_PER_MM);
  }

  picture(image: Parameters<SKRSContext2D['drawImage']>[0], box: Box, opacity = 1): void {
    this.context.globalAlpha = opacity;
    // Reduces through halved copies, so that hairlines do not drop out.
    this.context.imageSmoothingQuality = image.width > box.width * PX_PER_MM ? 'medium' : 'low';
    this.context.drawImage(image, ...edgesOf(box));
    this.context.globalAlpha = 1;
  }

  /** A scene is in pixels. */
  marks({ paths }: Scene, strength = 1): void {
    const { context } = this;
    context.save();
    context.globalAlpha = strength;
    context.lineCap = STROKE_STYLE.cap;
    context.lineJoin = STROKE_STYLE.join;
    context.miterLimit = STROKE_STYLE.mitreLimit;
    for (const { d, fill, stroke, strokeWidth = 1 } of paths) {
      const path = new Path2D(d);
      if (fill) {
        context.fillStyle = fill;
        context.fill(path);
      }
      if (stroke) {
        context.strokeStyle = stroke;
        context.lineWidth = strokeWidth;
        context.stroke(path);
      }
    }
    context.restore();
  }

  async toJpeg(): Promise<PrintedImage> {
    return this.printed(await this.canvas.encode('jpeg', JPEG_QUALITY), 'image/jpeg');
  }

  toPng(): PrintedImage {
    return this.printed(this.canvas.encodeSync('png'), 'image/png');
  }

  private printed(image: Buffer, contentType: PrintedImage['contentType']): PrintedImage {
    const { width, height } = this.canvas;
    return { image, contentType, widthMm: width / PX_PER_MM, heightMm: height / PX_PER_MM };
  }
}
