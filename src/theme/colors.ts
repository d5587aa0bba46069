export const colors = {
  primary: '#005A8D',
  primaryDark: '#023E8A',
  primaryTint: '#E6F3FF',
  brandTint: '#CAF0F8',
  chartSeries: '#0077B6',
  chartSeriesMuted: '#7CC4E8',
  chartTrack: '#EEF1F5',
  background: '#F4F7FA',
  surface: '#FFFFFF',
  divider: '#E5E7EB',
  inputBorder: '#8A94A3',
  textPrimary: '#1F2937',
  textSecondary: '#4B5563',
  textInverse: '#FFFFFF',
  success: '#047857',
  warning: '#B45309',
  warningSurface: '#FFFBEB',
  danger: '#B91C1C',
  backdrop: '#0F172A',
  transparent: 'transparent',
} as const;

export const gradients = {
  header: ['#0077B6', '#023E8A'],
  brand: ['#00B4D8', '#0077B6', '#023E8A'],
} as const;

/** `text` is for use on `tint`; `solid` is for marks and for fills under white text. */
export const tones = {
  info: { text: '#023E8A', tint: '#E6F3FF', solid: colors.chartSeries },
  warning: { text: '#78350F', tint: '#FEF3C7', solid: colors.warning },
  success: { text: '#064E3B', tint: '#D1FAE5', solid: colors.success },
  danger: { text: '#7F1D1D', tint: '#FEE2E2', solid: colors.danger },
  accent: { text: '#5B21B6', tint: '#EDE9FE', solid: '#6D28D9' },
  neutral: { text: '#374151', tint: '#EEF1F5', solid: '#64748B' },
} as const;

export type Tone = keyof typeof tones;
