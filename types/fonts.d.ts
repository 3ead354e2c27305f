/** A bundled web font. */
declare module '*.woff2' {
  const asset: number;
  export default asset;
}
