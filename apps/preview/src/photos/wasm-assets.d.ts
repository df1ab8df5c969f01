declare module 'libheif-js/libheif-wasm/libheif.wasm' {
  const asset: number;
  export default asset;
}
