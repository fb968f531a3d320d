import {Appearance} from 'react-native';
import {create} from 'zustand';
import palette from './palette.json';

/** Each token is also a Tailwind colour: `bg-card`, `border-border`. */
export type ColorToken = keyof typeof palette.light;

// One listener serves every Text and Icon. useColorScheme would also read the scheme on each
// render, and Chromium drops the change event if a read precedes it.
const useAppearance = create(() => ({isDark: Appearance.getColorScheme() === 'dark'}));
Appearance.addChangeListener(({colorScheme}) =>
  useAppearance.setState({isDark: colorScheme === 'dark'}),
);

/** For props that take a colour value rather than a class, such as those of icons and SVG. */
export function useColors(): Record<ColorToken, string> {
  return useAppearance(state => state.isDark) ? palette.dark : palette.light;
}

export const TONES = {
  neutral: {color: 'label', backgroundClass: 'bg-track'},
  accent: {color: 'accent', backgroundClass: 'bg-accent-tint'},
  success: {color: 'success', backgroundClass: 'bg-success-tint'},
  warning: {color: 'warning', backgroundClass: 'bg-warning-tint'},
  danger: {color: 'danger', backgroundClass: 'bg-danger-tint'},
} as const satisfies Record<string, {color: ColorToken; backgroundClass: string}>;
export type Tone = keyof typeof TONES;
