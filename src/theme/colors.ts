import type { Category } from '../types/category';

/** `fill` is for bars and rings, never behind text. `text` is legible on `tint` and on cards. */
interface Tone {
  fill: string;
  tint: string;
  text: string;
}

export type ToneName = Category | 'accent' | 'neutral' | 'success' | 'warning' | 'danger';

export const lightColors = {
  page: '#F8F8F8',
  sunken: '#F3F3F3',
  card: '#FEFEFE',
  headerBand: '#EEEFF7',
  tabBar: '#FFFFFF',
  segmentTrack: '#F0F0F0',
  track: '#E8E8E8',
  divider: '#E8E8E8',
  outline: '#8E8E93',
  scrim: 'rgba(0, 0, 0, 0.5)',
  skeleton: 'rgba(0, 0, 0, 0.08)',
  text: '#1A1A1A',
  secondaryText: '#6B6B6B',
  idleTab: '#6B7280',
  accent: '#667EEA',
  accentOverlay: 'rgba(102, 126, 234, 0.2)',
  accentText: '#4F64CE',
  control: '#5568D3',
  onControl: '#FFFFFF',
  onGradient: '#FFFFFF',
  onPanic: '#7F1D1D',
  successText: '#00835A',
  dangerText: '#D92C32',
  flame: '#F97316',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  page: '#121212',
  sunken: '#1E1E1E',
  card: '#262626',
  headerBand: '#1A1C26',
  tabBar: '#1E1E1E',
  segmentTrack: '#1E1E1E',
  track: '#404040',
  divider: '#333333',
  outline: '#808080',
  scrim: 'rgba(0, 0, 0, 0.7)',
  skeleton: 'rgba(255, 255, 255, 0.1)',
  text: '#F5F5F5',
  secondaryText: '#B0B0B0',
  idleTab: '#9CA3AF',
  accent: '#A78BFA',
  accentOverlay: 'rgba(167, 139, 250, 0.2)',
  accentText: '#A78BFA',
  control: '#A78BFA',
  onControl: '#121212',
  onGradient: '#FFFFFF',
  onPanic: '#7F1D1D',
  successText: '#34D399',
  dangerText: '#F87171',
  flame: '#FB8A3C',
};

export const lightTones: Record<ToneName, Tone> = {
  physical: { fill: '#D97706', tint: '#FEF3E2', text: '#B45309' },
  mental: { fill: '#2563EB', tint: '#E8F0FE', text: '#1D4ED8' },
  emotional: { fill: '#C2185B', tint: '#FDEAF1', text: '#C2185B' },
  spiritual: { fill: '#00A59E', tint: '#E1F5F3', text: '#007772' },
  accent: { fill: '#667EEA', tint: '#ECEFFC', text: '#4F64CE' },
  neutral: { fill: '#8E8E93', tint: '#F0F0F0', text: '#6B6B6B' },
  success: { fill: '#10B981', tint: '#D1FAE5', text: '#047857' },
  warning: { fill: '#D97706', tint: '#FEF3C7', text: '#78350F' },
  danger: { fill: '#D92C32', tint: '#FEE2E2', text: '#B91C1C' },
};

export const darkTones: Record<ToneName, Tone> = {
  physical: { fill: '#FBBF24', tint: '#443B26', text: '#FBBF24' },
  mental: { fill: '#3B82F6', tint: '#2A374B', text: '#74B9FF' },
  emotional: { fill: '#E64E82', tint: '#452C35', text: '#FF8FB5' },
  spiritual: { fill: '#4ECDC4', tint: '#2C3D3C', text: '#4ECDC4' },
  accent: { fill: '#A78BFA', tint: '#322C3F', text: '#A78BFA' },
  neutral: { fill: '#808080', tint: '#333333', text: '#B0B0B0' },
  success: { fill: '#34D399', tint: '#064E3B', text: '#6EE7B7' },
  warning: { fill: '#FBBF24', tint: '#3D3222', text: '#FCD34D' },
  danger: { fill: '#F87171', tint: '#7F1D1D', text: '#FECACA' },
};
