import { StyleSheet, View } from 'react-native'

import { colors, RADIUS, TARGET } from '@styles'
import { useFileUri, useWidgets } from '@views/hooks'

// Photos taken together share a default title, so only the picture tells them apart.
export function Thumbnail ({ path }) {
  const { SmallPicture } = useWidgets()
  const uri = useFileUri(path)
  return <View testID='thumbnail' aria-hidden style={styles.frame}>{uri && <SmallPicture path={path} uri={uri} size={TARGET} />}</View>
}

const styles = StyleSheet.create({
  frame: { width: TARGET, height: TARGET, overflow: 'hidden', borderRadius: RADIUS, backgroundColor: colors.rule }
})
