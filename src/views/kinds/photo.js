import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { DraftField } from '@components/draft-field'
import { IconButton } from '@components/icon-button'
import { MissingFile } from '@components/missing-file'
import { Overlay } from '@components/overlay'
import { Thumbnail } from '@components/thumbnail'
import { Zoomable } from '@components/zoomable'
import { captureActions } from '@core/capture'
import { colors } from '@styles'
import { useDraftField, useFileUri } from '@views/hooks'

// Android would otherwise decode the photo at the size of the frame, and it would blur when enlarged.
const Preview = ({ uri, onError, ...button }) => (
  <Zoomable extraButton={<IconButton color={colors.onDark} {...button} />}>
    <Image source={{ uri }} accessibilityLabel='Photo' accessible resizeMode='contain' resizeMethod='scale' style={styles.oversized} onError={onError} />
  </Zoomable>
)

function PhotoEditor ({ id, firstInput }) {
  const uri = useFileUri(useDraftField(id, 'filePath'))
  const [isFullScreen, setIsFullScreen] = useState(false)
  const [isUnreadable, setIsUnreadable] = useState(false)
  const leaveFullScreen = () => setIsFullScreen(false)
  const isMissing = uri === null || isUnreadable

  return (
    <>
      <View style={styles.fill}>
        {isMissing && <MissingFile />}
        {uri && !isMissing && (
          <Preview uri={uri} icon='fullscreen' label='Full screen' onPress={() => setIsFullScreen(true)} onError={() => setIsUnreadable(true)} />
        )}
      </View>
      <DraftField ref={firstInput} id={id} field='body' label='Caption' placeholder='Add a caption' grows style={styles.caption} />
      {isFullScreen && (
        <Overlay label='Photo' onClose={leaveFullScreen}>
          <SafeAreaView style={styles.fullScreen}>
            <Preview uri={uri} icon='fullscreen-exit' label='Leave full screen' onPress={leaveFullScreen} />
          </SafeAreaView>
        </Overlay>
      )}
    </>
  )
}

// Several photos stay in the list; a single one opens for its title and caption.
const addFrom = source => async ({ dispatch, open, place }) => {
  const { value: ids } = await dispatch(captureActions.addPhotos({ ...place, source }))
  if (ids?.length === 1) open(['Item', { id: ids[0] }])
}

export const photo = {
  icon: 'image-outline',
  Editor: PhotoEditor,
  Thumbnail,
  addOptions: [
    { label: 'Photo (Camera)', icon: 'camera-outline', start: addFrom('camera') },
    { label: 'Photo (Library)', start: addFrom('library') }
  ]
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // iOS always decodes a photo at the size of its view, so the view is twice the frame and is drawn at half.
  oversized: { position: 'absolute', left: '-50%', top: '-50%', width: '200%', height: '200%', transform: [{ scale: 0.5 }] },
  fullScreen: { flex: 1, backgroundColor: colors.rule },
  caption: { maxHeight: 140 }
})
