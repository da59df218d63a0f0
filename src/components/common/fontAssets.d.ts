/** Metro resolves a font import to an asset id. */
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
