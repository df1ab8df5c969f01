import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

interface Props {
  /** The first of these that loads is shown. */
  uris: readonly (string | null)[];
  fit?: 'cover' | 'contain';
  /** Shown when none loads. */
  fallback: ReactNode;
}

/** Fills its parent, which is what names it for screen readers. */
export function Picture({ uris, fit = 'cover', fallback }: Props): ReactNode {
  const [failed, setFailed] = useState<readonly string[]>([]);
  const uri = uris.find((candidate) => candidate !== null && !failed.includes(candidate));
  if (!uri) return fallback;
  return (
    <Image
      // A recycled row must not show the last row's photo while its own loads.
      key={uri}
      aria-hidden
      accessibilityIgnoresInvertColors
      testID="picture"
      source={{ uri }}
      resizeMode={fit}
      // Android would otherwise decode an original at its full size.
      resizeMethod="resize"
      onError={() => setFailed((earlier) => [...earlier, uri])}
      style={StyleSheet.absoluteFill}
    />
  );
}
