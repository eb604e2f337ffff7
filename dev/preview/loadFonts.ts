/// <reference types="vite/client" />
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const fontUrlsByPath = import.meta.glob<string>(
  '../../src/assets/fonts/*.ttf',
  { eager: true, import: 'default', query: '?url' },
);

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

/** Registers each bundled font under its file name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('Ionicons', ioniconsUrl),
    ...Object.entries(fontUrlsByPath).map(([path, url]) =>
      loadFont(path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length), url),
    ),
  ]);
}
