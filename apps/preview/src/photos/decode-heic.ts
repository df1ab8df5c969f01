import { Asset } from 'expo-asset';
import loadLibheif, { type MainModule } from 'libheif-js/libheif-wasm/libheif.js';
import wasm from 'libheif-js/libheif-wasm/libheif.wasm';

// The package's types leave its decoder out.
interface Libheif extends MainModule {
  HeifDecoder: new () => {
    decode(file: Uint8Array): {
      get_width(): number;
      get_height(): number;
      display(into: ImageData, done: (pixels: ImageData | null) => void): void;
    }[];
  };
}

/** Chromium cannot show a HEIC file by itself. Null where the file holds no picture. */
export async function decodeHeic(file: Uint8Array): Promise<ImageData | null> {
  const wasmBinary = await (await fetch(Asset.fromModule(wasm).uri)).arrayBuffer();
  const { HeifDecoder } = loadLibheif({ wasmBinary }) as Libheif;
  const [image] = new HeifDecoder().decode(file);
  if (!image) return null;
  return new Promise((resolve) =>
    image.display(new ImageData(image.get_width(), image.get_height()), resolve),
  );
}
