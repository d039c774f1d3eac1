import { StyleSheet, View } from 'react-native'

import { swatches } from '@core/rules/folders'
import { colors, RADIUS } from '@styles'

import { Icon } from '../icon'
import { Tappable } from '../tappable'

export const Swatches = ({ value, onChange }) => (
  <View role='radiogroup' aria-label='Colour' style={styles.grid}>
    {swatches.map(({ name, color }) => (
      <Tappable key={name} role='radio' label={name} aria-checked={color === value} style={styles.cell} onPress={() => onChange(color)}>
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {color === value && <Icon name='check' color={colors.onDark} />}
        </View>
      </Tappable>
    ))}
  </View>
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3, marginBottom: 8 },
  cell: { width: '16.66%', padding: 3 },
  swatch: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS }
})
