import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { PictureStore } from '../logic/library/library';
import Words from './Words';

type Props = { path: string; height: number; label: string };

export const PicturesContext = createContext<Pick<PictureStore, 'uri'> | null>(null);

/** A card's picture, on a light surface. */
export default function Picture({ path, height, label }: Props): ReactElement {
  const pictures = use(PicturesContext);
  const [uri, setUri] = useState<string>();
  const [failed, setFailed] = useState(false);
  useEffect(() => void pictures?.uri(path).then(setUri, () => setFailed(true)), [pictures, path]);

  if (failed) {
    return (
      <Words kind="note" onSurface>
        This picture could not be shown.
      </Words>
    );
  }
  return (
    <Image
      alt={label}
      aria-label={label}
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      fadeDuration={0}
      onError={() => setFailed(true)}
      style={[styles.picture, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', pointerEvents: 'none' },
});
