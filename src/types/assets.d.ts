declare module '*.m4a' {
  /** A Metro asset id. */
  const assetId: number;
  export default assetId;
}
