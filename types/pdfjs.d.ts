/** The parts of pdfjs-dist that come without types. */
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.pfb' {
  const asset: number;
  export default asset;
}
