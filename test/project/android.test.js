/* eslint-env jest */
import fs from 'fs'
import path from 'path'
import { AndroidConfig, XML } from 'expo/config-plugins'
import { linkedLibraries } from '../../scripts/native/autolinking'
import { findFiles, readJson, readText } from '../../scripts/native/project'

const ALLOWED_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'The audio player asks whether there is a network. It cannot use one.',
  FOREGROUND_SERVICE: 'Recording goes on with the screen locked.',
  FOREGROUND_SERVICE_MICROPHONE: 'The same, from Android 14.',
  MODIFY_AUDIO_SETTINGS: 'Sound goes to the speaker or the earpiece.',
  POST_NOTIFICATIONS: 'The notification that shows while recording.',
  RECORD_AUDIO: 'Voice notes.',
  WAKE_LOCK: 'The audio player keeps the processor awake.'
}

const libraries = linkedLibraries('android')
const appGradle = readText('android/app/build.gradle')
const properties = Object.fromEntries(
  AndroidConfig.Properties.parsePropertiesFile(readText('android/gradle.properties')).map(({ key, value }) => [key, value])
)

const readXml = file => XML.parseXMLAsync(readText(file))
const resource = file => readXml(`android/app/src/main/res/${file}`)
const appManifest = variant => `android/app/src/${variant}/AndroidManifest.xml`
const application = async () => (await readXml(appManifest('main'))).manifest.application[0]
const androidFolderOf = name => path.join(libraries[name], name === 'react-native' ? 'ReactAndroid' : 'android')

const libraryManifests = Object.keys(libraries)
  .flatMap(name => findFiles(androidFolderOf(name), /^src\/(?!test|androidTest|debug)[^/]+\/AndroidManifest\w*\.xml$/))

// As the manifest merger does: a removal hides the permission in every manifest of lower priority.
async function mergedPermissions (variant) {
  const isGranted = new Map()
  for (const file of [appManifest(variant), appManifest('main'), ...libraryManifests]) {
    const { manifest } = await readXml(file)
    for (const { $ } of [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []].flat()) {
      const name = $['android:name'].replace('android.permission.', '')
      if (!isGranted.has(name)) isGranted.set(name, $['tools:node'] !== 'remove')
    }
  }
  return [...isGranted.keys()].filter(name => isGranted.get(name)).sort()
}

describe('permissions', () => {
  test('a release build has the explained ones and no other', async () => {
    expect(await mergedPermissions('release')).toEqual(Object.keys(ALLOWED_PERMISSIONS))
  })

  test.each(['debug', 'debugOptimized'])('a %s build adds only INTERNET, for Metro', async variant => {
    expect(await mergedPermissions(variant)).toEqual([...Object.keys(ALLOWED_PERMISSIONS), 'INTERNET'].sort())
  })

  test('the manual explains each', () => {
    const manual = readText('docs/phones.md')
    expect(Object.keys(ALLOWED_PERMISSIONS).filter(name => !manual.includes(`\`${name}\``))).toEqual([])
  })
})

describe('the manifest', () => {
  test('leaves the system backup on', async () => {
    expect((await application()).$['android:allowBackup']).toBe('true')
  })

  test("declares expo-audio's recording service, under a name that expo-audio has", async () => {
    const [{ $: service }] = (await application()).service
    expect(service).toMatchObject({ 'android:exported': 'false', 'android:foregroundServiceType': 'microphone' })
    const source = readText(libraries['expo-audio'], 'android/src/main/java', `${service['android:name'].replaceAll('.', '/')}.kt`)
    expect(source).toContain('FOREGROUND_SERVICE_TYPE_MICROPHONE')
  })

  test("turns off the WebView's reports", async () => {
    expect((await application())['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']])).toEqual([
      ['android.webkit.WebView.MetricsOptOut', 'true'],
      ['android.webkit.WebView.EnableSafeBrowsing', 'false']
    ])
  })

  test('draws edge to edge and reports the keyboard as an inset', async () => {
    expect((await application()).activity[0].$['android:windowSoftInputMode']).toBe('adjustResize')
    expect(properties.edgeToEdgeEnabled).toBe('true')
  })
})

describe('a full disk, on which these libraries would end the app,', () => {
  const sourceOf = (name, file) => readText(androidFolderOf(name), 'src/main/java/com', file)

  test('makes the camera answer with an error', () => {
    expect(sourceOf('react-native-image-picker', 'imagepicker/ImagePickerModuleImpl.java'))
      .toMatch(/createFile\(reactContext, "jpg"\);\s+if \(file == null\) \{\s+callback\.invoke\(getErrorMap\(errOthers[^}]+return;/)
  })

  test("makes the document picker's copy reject", () => {
    expect(sourceOf('@react-native-documents/picker', 'reactnativedocumentpicker/RNDocumentPickerModule.kt'))
      .toMatch(/try \{\s+val results = fileOps\.copyFilesToLocalStorage\([^}]+\} catch \(e: Exception\) \{\s+promise\.reject\(e\)/)
  })
})

describe('resources', () => {
  test('every reference has a definition', async () => {
    const files = findFiles('android/app/src/main/res', /\.\w+$/)
    const defined = files.map(file => `@${path.basename(path.dirname(file)).split('-')[0]}/${path.parse(file).name}`)
    for (const file of ['colors', 'strings', 'styles']) {
      const { $, ...kinds } = (await resource(`values/${file}.xml`)).resources
      defined.push(...Object.entries(kinds).flatMap(([kind, entries]) => entries.map(entry => `@${kind}/${entry.$.name}`)))
    }
    const used = [appManifest('main'), ...files.filter(file => file.endsWith('.xml'))]
      .flatMap(file => readText(file).match(/@(color|drawable|mipmap|string|style)\/[\w.]+/g) ?? [])
      .filter(reference => !/\/abc_/.test(reference)) // AppCompat's own
    expect(defined).toEqual(expect.arrayContaining(used))
  })

  test('the icon is adaptive, can be themed, and has the shapes of resources/icon.svg', async () => {
    expect(Object.keys((await resource('mipmap-anydpi-v26/ic_launcher.xml'))['adaptive-icon']))
      .toEqual(expect.arrayContaining(['background', 'foreground', 'monochrome']))
    const { vector } = await resource('drawable/folder_mark.xml')
    const { svg } = await readXml('resources/icon.svg')
    expect(vector.path.map(({ $ }) => [$['android:fillColor'], $['android:pathData']])).toEqual(svg.path.map(({ $ }) => [$.fill, $.d]))
  })

  test('the theme is always light', async () => {
    const { style } = (await resource('values/styles.xml')).resources
    expect(style.find(({ $ }) => $.name === 'AppTheme').$.parent).toBe('Theme.AppCompat.Light.NoActionBar')
  })

  test("the name is the app's", async () => {
    expect((await resource('values/strings.xml')).resources.string).toContainEqual({ $: { name: 'app_name' }, _: readJson('app.json').expo.name })
  })
})

describe('the Gradle build', () => {
  test("has our identifier, and the package's version and entry file", () => {
    const { version, main } = readJson('package.json')
    expect(appGradle).toContain('applicationId "app.offlinefolders.organizer"')
    expect(appGradle).toContain(`versionName "${version}"`)
    expect(appGradle).toContain(`entryFile = new File(projectRoot, "${main}")`)
  })

  test("signs releases with the builder's key or not at all", () => {
    expect(appGradle.match(/^\s*signingConfig\b.*/gm).map(line => line.trim())).toEqual(['signingConfig = signingConfigs.findByName("release")'])
    expect(appGradle.match(/^\s*(storePassword|keyPassword) findProperty\(/gm)).toHaveLength(2)
    expect(findFiles('android/app', /^[^/]+\.(keystore|jks)$/)).toEqual([])
  })

  test('bundles through the Expo CLI with its telemetry off', () => {
    expect(readText(appGradle.match(/cliFile = new File\(projectRoot, "(.+)"\)/)[1])).toContain("EXPO_NO_TELEMETRY: '1'")
  })

  test('every library that compiles C++ does so for 16 KB pages', () => {
    const builds = Object.keys(libraries).flatMap(name => ['build.gradle', 'build.gradle.kts']
      .map(file => path.join(androidFolderOf(name), file))
      .filter(file => fs.existsSync(file))
      .map(file => ({ name, script: readText(file) })))
    const compiled = builds.filter(({ script }) => script.includes('externalNativeBuild'))
    expect(compiled.map(({ name }) => name)).toContain('react-native-quick-sqlite')
    expect(compiled.filter(({ script }) => !script.includes('-DANDROID_SUPPORT_FLEXIBLE_PAGE_SIZES=ON')).map(({ name }) => name)).toEqual([])
    expect(appGradle).toContain('useLegacyPackaging false')
  })

  test('the shrinker keeps what C++ calls, and ignores the decoder that PDFBox lacks', () => {
    const [, sqlitePackage] = readText(androidFolderOf('react-native-quick-sqlite'), 'build.gradle').match(/namespace "(.+)"/)
    expect(readText('android/app/proguard-rules.pro').split('\n'))
      .toEqual(expect.arrayContaining([`-keep class ${sqlitePackage}.** { *; }`, '-dontwarn com.gemalto.jp2.**']))
  })

  test('a release build discards what libraries print', () => {
    const [source] = findFiles('android/app/src/main/java', /MainApplication\.kt$/)
    expect(readText(source)).toMatch(/^\s*if \(!BuildConfig\.DEBUG\) discardStandardStreams\(\)/m)
  })
})
