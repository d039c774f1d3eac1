import { Platform } from 'react-native'

import { colors } from './tokens'

// A browser needs to be told where to find scripts that Roboto lacks.
const family = name => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name })

export const families = {
  regular: family('Roboto_400Regular'),
  medium: family('Roboto_500Medium'),
  mono: family('RobotoMono_400Regular')
}

const style = (fontFamily, fontSize, lineHeight, color = colors.text) => ({ fontFamily, fontSize, lineHeight, color })

export const type = {
  title: style(families.medium, 21, 28),
  heading: style(families.medium, 18, 24),
  strong: style(families.medium, 16, 22),
  body: style(families.regular, 16, 24),
  label: style(families.medium, 14, 20),
  small: style(families.regular, 14, 20, colors.secondary),
  tiny: style(families.regular, 12, 16, colors.secondary),
  figure: style(families.mono, 26, 34),
  meta: style(families.mono, 12, 16, colors.secondary),
  empty: { ...style(families.mono, 14, 22, colors.secondary), letterSpacing: 2, textTransform: 'uppercase', textAlign: 'center' }
}
