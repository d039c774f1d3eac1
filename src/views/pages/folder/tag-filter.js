import xor from 'lodash/xor'
import { View } from 'react-native'

import { Chip, ChipRow } from '@components/chip'
import { hairline } from '@styles'

const FilterChip = ({ isSelected, ...props }) => <Chip role='checkbox' aria-checked={isSelected} isSelected={isSelected} {...props} />

export const TagFilter = ({ tags, selectedTags, onChange }) => (
  <View role='group' aria-label='Filter by tag' style={hairline('Bottom')}>
    <ChipRow>
      <FilterChip text='All' isSelected={!selectedTags.length} onPress={() => onChange([])} />
      {tags.map(name => (
        <FilterChip key={name} text={name} isSelected={selectedTags.includes(name)} onPress={() => onChange(xor(selectedTags, [name]))} />
      ))}
    </ChipRow>
  </View>
)
