export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { tile: 10, card: 12, large: 16, pill: 999 };

export const sizes = { touchTarget: 48, field: 52, button: 56, tile: 40, thumbnail: 64 };
