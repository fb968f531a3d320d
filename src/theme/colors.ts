import {useColorScheme} from 'react-native';
import palette from './palette.json';

/** Each token is also a Tailwind colour: `bg-card`, `border-border`. */
export type ColorToken = keyof typeof palette.light;

/** For props that take a colour value rather than a class, such as those of icons and SVG. */
export function useColors(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}

export const TONES = {
  neutral: {color: 'label', backgroundClass: 'bg-track'},
  accent: {color: 'accent', backgroundClass: 'bg-accent-tint'},
  success: {color: 'success', backgroundClass: 'bg-success-tint'},
  warning: {color: 'warning', backgroundClass: 'bg-warning-tint'},
  danger: {color: 'danger', backgroundClass: 'bg-danger-tint'},
} as const satisfies Record<string, {color: ColorToken; backgroundClass: string}>;
export type Tone = keyof typeof TONES;
