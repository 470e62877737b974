import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors } from '@/constants';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    surfaceVariant: colors.line,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onDark,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.accent,
  },
};
