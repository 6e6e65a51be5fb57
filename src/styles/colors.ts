export const LIGHT_COLORS = {
    background: '#FBFAF6',
    surface: '#FFFFFF',
    surfaceVariant: '#F1EFE7',
    onSurface: '#16211C',
    onSurfaceVariant: '#58645D',
    outline: '#7F8A83',
    outlineVariant: '#E2DFD4',
    primary: '#1D4D3A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E1EEE6',
    error: '#A8233A',
    onError: '#FFFFFF',
    errorContainer: '#FBE8EA',
    warning: '#7A5410',
    warningContainer: '#F9EFD7',
    scrim: 'rgba(15, 21, 18, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    background: '#0F1512',
    surface: '#18201C',
    surfaceVariant: '#212B26',
    onSurface: '#F1EFE7',
    onSurfaceVariant: '#A3AFA7',
    outline: '#6B7A71',
    outlineVariant: '#2C3731',
    primary: '#9BD3B4',
    onPrimary: '#0B2419',
    primaryContainer: '#1C3A2C',
    error: '#FF9AA6',
    onError: '#3E1A20',
    errorContainer: '#3E1A20',
    warning: '#EBC676',
    warningContainer: '#372C12',
    scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The same in light and dark: for content on pictures and on the green ticket background. */
export const BRAND_COLORS = {
    green: '#1D4D3A',
    greenRaised: '#38634F',
    cream: '#F1EFE7',
    ink: '#16211C',
    brass: '#B8913D',
    gold: '#EBC676',
    white: '#FFFFFF',
};

export const AVATAR_COLORS = ['#F2D9B1', '#CFE3D6', '#F3CFCB', '#D2DDF0', '#E4D5EE'];

export type Tone = 'neutral' | 'positive' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, {foreground: ColorName; background: ColorName}> = {
    neutral: {foreground: 'onSurfaceVariant', background: 'surfaceVariant'},
    positive: {foreground: 'primary', background: 'primaryContainer'},
    warning: {foreground: 'warning', background: 'warningContainer'},
    error: {foreground: 'error', background: 'errorContainer'},
};
