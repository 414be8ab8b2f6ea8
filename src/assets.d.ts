declare module '*.css';

declare module '*.webp' {
  /** Metro resolves an image import to an id in its asset registry. */
  const assetId: number;
  export default assetId;
}
