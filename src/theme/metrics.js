export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { badge: 6, control: 10, card: 12, sheet: 16, round: 999 };

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const MAX_CONTENT_WIDTH = 600;
