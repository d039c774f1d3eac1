import { DefaultTheme } from '@react-navigation/native'
import mapValues from 'lodash/mapValues'
import { MD3LightTheme } from 'react-native-paper'

import { colors } from './tokens'
import { families } from './type'

const medium = { fontFamily: families.medium, fontWeight: 'normal' }

export const paperTheme = {
  ...MD3LightTheme,
  // Paper multiplies this by five for buttons.
  roundness: 0.6,
  fonts: mapValues(MD3LightTheme.fonts, font => ({ ...font, ...medium })),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accentDeep,
    onPrimary: colors.onDark,
    surface: colors.ground,
    surfaceVariant: colors.rule,
    onSurface: colors.text,
    surfaceDisabled: colors.rule,
    onSurfaceDisabled: colors.secondary,
    outline: colors.outline
  }
}

export const navigationTheme = {
  ...DefaultTheme,
  fonts: mapValues(DefaultTheme.fonts, () => medium),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentDeep,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.rule
  }
}
