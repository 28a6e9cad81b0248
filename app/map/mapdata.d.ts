declare module '*.mapdata' {
  const assetModule: import('@skyperch/app/platform/assets').AssetModule;
  export default assetModule;
}
