export const colors = {
  ground: '#ffffff',
  text: '#323232',
  secondary: '#6b6b6b',
  rule: '#f0f0f0',
  field: '#fbfbfb',
  outline: '#c9c9c9',
  accent: '#FF492F',
  // For accent text and under white labels, where the brighter accent is short of 4.5:1.
  accentDeep: '#CC2D15',
  accentWash: '#FFF1EE',
  dark: '#282828',
  onDark: '#ffffff',
  onDarkSecondary: '#b8b8b8',
  onDarkAccent: '#FF8F7E',
  pressed: 'rgba(128, 128, 128, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.4)'
}

export const GUTTER = 16
export const RADIUS = 3
export const TARGET = 44
// Text stays at a readable width on tablets.
export const MAX_WIDTH = 840

export const hairline = side => ({ [`border${side}Width`]: 1, [`border${side}Color`]: colors.rule })
