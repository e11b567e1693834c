export type Tone =
  'accent' | 'success' | 'warning' | 'danger' | 'info' | 'gold' | 'rose' | 'silver';

export interface Colors extends Record<Tone, string> {
  background: string;
  surface: string;
  fill: string;
  separator: string;
  text: string;
  secondaryText: string;
  onAccent: string;
  backdrop: string;
  /** The background for each tone. `gold` and `rose` have enough contrast for icons only. */
  soft: Record<Tone, string>;
}

export type ColorName = Exclude<keyof Colors, 'soft'>;

export const LIGHT_COLORS: Colors = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  fill: '#E4E4EA',
  separator: '#D9D9DE',
  text: '#111114',
  secondaryText: '#64646C',
  onAccent: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  accent: '#0B6B57',
  success: '#19713A',
  warning: '#8A5300',
  danger: '#B9261C',
  info: '#4F46B8',
  gold: '#94691A',
  rose: '#A85A4A',
  silver: '#5F6B7A',
  soft: {
    accent: '#DCEEE8',
    success: '#DFF3E5',
    warning: '#FCEFD4',
    danger: '#FCE4E1',
    info: '#E8E6FA',
    gold: '#F8ECCF',
    rose: '#F9E3DD',
    silver: '#E7EBF0',
  },
};

export const DARK_COLORS: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2F',
  separator: '#38383B',
  text: '#F7F7F9',
  secondaryText: '#A1A1A9',
  onAccent: '#03241C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  accent: '#52D1AE',
  success: '#5FD786',
  warning: '#F2B64C',
  danger: '#FF8178',
  info: '#ABA5FF',
  gold: '#E8C06A',
  rose: '#EDA897',
  silver: '#BCC6D3',
  soft: {
    accent: '#12352D',
    success: '#15321F',
    warning: '#382A0E',
    danger: '#3D1A17',
    info: '#25224A',
    gold: '#372D16',
    rose: '#3A2420',
    silver: '#2A2F36',
  },
};

/** The app icon's colours, the same in light and dark. */
export const BRAND_COLORS = { background: '#0B4F42', gem: '#EBCB85' };

/** For what is drawn over the camera's picture, the same in light and dark. */
export const CAMERA_COLORS = { background: '#161B19', glow: '#3A433F', text: '#FFFFFF' };

/** A printed label looks the same in light and dark. */
export const PRINT_COLORS = { paper: '#FFFFFF', ink: '#000000', edge: '#B8B8C0' };
