import { Image, StyleSheet } from 'react-native'

import { colors, RADIUS, TARGET } from '@styles'
import { useFileUri } from '@views/hooks'

// Photos taken together share a default title, so only the picture tells them apart. Android is told to decode it small.
export function Thumbnail ({ path }) {
  const uri = useFileUri(path)
  return <Image testID='thumbnail' aria-hidden source={uri ? { uri } : undefined} resizeMethod='resize' style={styles.picture} />
}

const styles = StyleSheet.create({
  picture: { width: TARGET, height: TARGET, borderRadius: RADIUS, backgroundColor: colors.rule }
})
