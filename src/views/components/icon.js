import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { colors } from '@styles'

export const Icon = ({ size = 24, color = colors.text, ...props }) => (
  <MaterialDesignIcons aria-hidden size={size} color={color} {...props} />
)
