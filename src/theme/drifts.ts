import type { StatusAppearance } from './statuses';

export const drifts = {
  rising: { label: 'Rising', icon: 'trending-up', tone: 'warning' },
  falling: { label: 'Falling', icon: 'trending-down', tone: 'warning' },
} as const satisfies Record<string, StatusAppearance>;
