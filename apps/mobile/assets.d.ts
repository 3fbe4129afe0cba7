// Metro resolves an imported asset to its registry id.

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}
