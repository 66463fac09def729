export const spacing = { xs: 4, sm: 8, md: 12, cardGap: 14, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { card: 24, cell: 16, mapButton: 12, input: 10, capsule: 999 } as const;

export const shadows = {
  card: '0 18px 50px -24px rgba(9, 28, 61, 0.28)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.13)',
} as const;

export const mapStrokeWidths = { casing: 6, shape: 3 } as const;

/** Keeps roads and place names readable beneath thick cloud. */
export const TILE_LAYER_OPACITY = 0.75;

export const MIN_TOUCH_SIZE = 48;

export const HEADER_HEIGHT = 68;
