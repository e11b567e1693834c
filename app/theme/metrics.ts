export const SCREEN_MARGIN = 16;
export const GROUP_RADIUS = 12;
export const GROUP_SPACING = 20;
export const ROW_PADDING = 16;
export const MIN_ROW_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
