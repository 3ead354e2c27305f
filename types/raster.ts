/** What the rasteriser is asked and what it answers. A job is plain JSON, since on a device it crosses to a web view. */
import type { Underlay } from './plan';

export type RasterFormat = 'png' | 'jpg';

/** An encoded image. */
export interface Raster {
  bytes: Uint8Array;
  width: number;
  height: number;
  /** For a PDF page: its long side on paper, and what tells its document from others. */
  page?: { paperMm: number; documentKey: string };
}

export interface LineStyle {
  sizePx: number;
  bold: boolean;
  color: string;
}

/** Jobs with one `pdfId` share the opened document. */
export type PdfJob =
  | { kind: 'count'; pdfId: string }
  | { kind: 'page'; pdfId: string; pageIndex: number; longSidePx: number; format: RasterFormat; needsInk?: boolean };

export interface ImageJob {
  kind: 'image';
  /** A smaller image keeps its size. */
  maxSidePx: number;
  format: RasterFormat;
  /** For the types that a browser's own decoders don't take. */
  decoder?: 'svg' | 'tiff';
}

export type RasterJob = PdfJob | ImageJob | { kind: 'text'; text: string; style: LineStyle };

/** The message of an error that the rasteriser throws, where it knows the cause. */
export type RasterFault = 'password' | 'blank' | 'variant' | 'sizeless' | 'stopped' | 'unloaded' | 'cancelled';

/** How a running job reads its input and the files bundled with the app. */
export interface RasterInputs {
  source(): Promise<Uint8Array<ArrayBuffer>>;
  resource(name: string): Promise<Uint8Array>;
  signal?: AbortSignal;
}

/** A picture that is ready to be stored as an underlay. */
export interface ImportedPicture extends Raster, Pick<Underlay, 'sourceType' | 'pageIndex'> {
  fileName: string;
}
