/* eslint-env jest */
import { readText, runNode } from '../../scripts/native/project'

const kotlin = name => readText('node_modules/expo-audio/android/src/main/java/expo/modules/audio', `${name}.kt`)

test("Android builds expo-audio from its source, since Expo's prebuilt copy lacks the patch", () => {
  const { configuration, modules } = JSON.parse(
    runNode([require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'], { stdio: 'pipe' })
  )
  const { projects } = modules.find(({ packageName }) => packageName === 'expo-audio')
  expect(configuration.buildFromSource).toContain(projects[0].name)
})

test('on Android the earpiece plays as a call does, and unplugging headphones pauses', () => {
  expect(kotlin('AudioModule')).toContain('setUsesEarpiece(mode.shouldRouteThroughEarpiece')
  expect(kotlin('AudioPlayer')).toMatch(/setHandleAudioBecomingNoisy\(true\)[^]*if \(usesEarpiece\) C.USAGE_VOICE_COMMUNICATION/)
})
