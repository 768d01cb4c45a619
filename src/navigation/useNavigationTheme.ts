import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useColors} from '../hooks/useColors';
import {DARK_COLORS} from '../theme/colors';

export function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(
    () => ({
      dark: colors === DARK_COLORS,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.accent,
      },
    }),
    [colors],
  );
}
