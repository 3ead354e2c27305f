/** What the rasteriser is asked and what it answers. A job is plain JSON, since on a device it crosses to a web view. */
import type { Point } from './geometry';
import type { Underlay } from './plan';

export type RasterFormat = 'png' | 'jpg';

/** An encoded image. */
export interface Raster {
  bytes: Uint8Array;
  width: number;
  height: number;
  ink?: Point[];
  /** For a PDF page: its long side on paper, and what tells its document from others. */
  page?: { paperMm: number; documentKey: string };
}

export interface LineStyle {
  sizePx: number;
  bold: boolean;
  color: string;
}

export interface SheetRequest {
  format: RasterFormat;
  /** For an import: says where the picture is drawn on, and refuses a blank PDF page. */
  findsInk?: boolean;
}

/** Jobs with one `pdfId` share the opened document. */
export type PdfJob =
  | { kind: 'count'; pdfId: string }
  | ({ kind: 'page'; pdfId: string; pageIndex: number; longSidePx: number } & SheetRequest);

export interface ImageJob extends SheetRequest {
  kind: 'image';
  /** A smaller image keeps its size. */
  maxSidePx: number;
  /** For the types that a browser's own decoders don't take as they are. */
  decoder?: 'svg' | 'tiff' | 'webp';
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
