const FONT_URLS_BY_PATH = import.meta.glob<string>('../../assets/fonts/*.ttf', { eager: true, import: 'default' });

/** Registers each bundled font under its file name, as the native projects do. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(FONT_URLS_BY_PATH).map(([path, url]) => {
    const family = path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
    return new FontFace(family, `url(${url})`);
  });
  fonts.forEach((font) => document.fonts.add(font));
  await Promise.all(fonts.map((font) => font.load()));
}
