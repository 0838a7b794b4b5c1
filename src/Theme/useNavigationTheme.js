import { DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './theme.js';

/** @returns {import('@react-navigation/native').Theme} */
export function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const { primary, background, card, text, line } = colors;
    return {
      dark,
      fonts: DefaultTheme.fonts,
      colors: { primary, background, card, text, border: line, notification: primary },
    };
  }, [dark, colors]);
}
