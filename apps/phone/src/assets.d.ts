// Metro turns an imported file into the id of an asset.
declare module '*.bin' {
  const asset: number;
  export default asset;
}

declare module '*.db' {
  const asset: number;
  export default asset;
}
