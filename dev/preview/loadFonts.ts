const FONT_PATHS: Record<string, string> = {
    'Fraunces-SemiBold': 'assets/fonts/Fraunces-SemiBold.ttf',
    'Figtree-Regular': 'assets/fonts/Figtree-Regular.ttf',
    'Figtree-Medium': 'assets/fonts/Figtree-Medium.ttf',
    'Figtree-SemiBold': 'assets/fonts/Figtree-SemiBold.ttf',
    MaterialDesignIcons: 'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

/** A phone build bundles these fonts natively; the browser loads them from Metro's asset server. */
export async function loadFonts(): Promise<void> {
    const faces = Object.entries(FONT_PATHS).map(
        ([family, fontPath]) => new FontFace(family, `url(/assets/${fontPath})`),
    );
    (await Promise.all(faces.map(face => face.load()))).forEach(face => document.fonts.add(face));
}
