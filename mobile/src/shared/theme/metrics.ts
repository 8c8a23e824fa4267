export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16 } as const;
export const radii = { small: 10, row: 14, card: 24, round: 999 } as const;
export const sizes = { touchTarget: 44, button: 54 } as const;
export const shadows = { floating: '0 4px 14px rgba(59, 47, 47, 0.2)' } as const;
