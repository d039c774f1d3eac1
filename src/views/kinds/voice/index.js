import { MissingFile } from '@components/missing-file'
import { recorderActions } from '@core/recorder'
import { useDraftField, useFileUri } from '@views/hooks'

import { Player } from './player'

function VoiceEditor ({ id }) {
  const uri = useFileUri(useDraftField(id, 'filePath'))
  const durationMs = useDraftField(id, 'durationMs')
  if (uri === null) return <MissingFile />
  return uri && <Player uri={uri} durationMs={durationMs} />
}

async function start ({ dispatch, open, place }) {
  if ((await dispatch(recorderActions.requestMicrophone())).value) open(['Recorder', { place }])
}

export const voice = { icon: 'microphone-outline', Editor: VoiceEditor, addOptions: [{ label: 'Voice', start }] }
