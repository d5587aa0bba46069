export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, chip: 20, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 48, control: 52, largeTouchTarget: 56 } as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.07)',
  floating: '0 6px 18px rgba(2, 62, 138, 0.3)',
} as const;
