/* eslint-env jest */
import fs from 'fs'
import { IOSConfig, XML } from 'expo/config-plugins'
import plist from 'plist'
import { linkedLibraries } from '../../scripts/native/autolinking'
import { findFiles, inProject, readJson, readText } from '../../scripts/native/project'

const APP = 'ios/OfflineFolderOrganizer'
const PNG_COLOUR_TYPE_OFFSET = 25
const PNG_WITHOUT_ALPHA = 2

const { getPbxproj, isNotComment, unquote } = IOSConfig.XcodeUtils
const readPlist = file => plist.parse(readText(file))

const libraries = linkedLibraries('ios')
const info = readPlist(`${APP}/Info.plist`)
const podfile = readText('ios/Podfile')
const project = getPbxproj(inProject())

describe('the privacy manifest', () => {
  const ours = `${APP}/PrivacyInfo.xcprivacy`
  const theirs = Object.values(libraries).flatMap(folder => findFiles(folder, /^(?!node_modules\/).*\.xcprivacy$/))
  const reasonsIn = file => (readPlist(file).NSPrivacyAccessedAPITypes ?? [])
    .flatMap(api => api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`))

  test('declares no tracking and no collected data', () => {
    expect(readPlist(ours)).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [], NSPrivacyCollectedDataTypes: [] })
  })

  test('no linked library declares either', () => {
    expect(theirs.filter(file => readPlist(file).NSPrivacyTracking || readPlist(file).NSPrivacyCollectedDataTypes?.length)).toEqual([])
  })

  test('gives exactly the reasons that the libraries give', () => {
    expect(new Set(reasonsIn(ours))).toEqual(new Set(theirs.flatMap(reasonsIn)))
  })
})

describe('Info.plist', () => {
  test('explains the camera, the microphone and the photo library, and asks for nothing else', () => {
    expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('photos')],
      ['NSMicrophoneUsageDescription', expect.stringContaining('voice notes')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('photos')]
    ])
  })

  test("has the app's name, a light appearance and background audio", () => {
    expect(info).toMatchObject({ CFBundleDisplayName: readJson('app.json').expo.name, UIUserInterfaceStyle: 'Light', UIBackgroundModes: ['audio'] })
  })

  test('keeps the database out of the Files app', () => {
    expect(info).not.toHaveProperty('UIFileSharingEnabled')
  })

  test('starts through a scene delegate that Expo has, as the iOS 27 SDK demands', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
    expect(readText(libraries.expo, 'ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(`@objc(${scene.UISceneDelegateClassName})`)
    expect(readText(APP, 'AppDelegate.swift')).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider')
  })
})

describe('the Xcode project', () => {
  test('copies the privacy manifest, the images and the launch screen into the app', () => {
    const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
    const resources = files.map(({ value }) => project.pbxFileReferenceSection()[project.pbxBuildFileSection()[value].fileRef])
      .map(({ path }) => `ios/${unquote(path)}`)
    expect(resources).toEqual(expect.arrayContaining(
      ['PrivacyInfo.xcprivacy', 'Images.xcassets', `${info.UILaunchStoryboardName}.storyboard`].map(name => `${APP}/${name}`)
    ))
    expect(resources.filter(file => !fs.existsSync(inProject(file)))).toEqual([])
  })

  test("has our identifier and the package's version in both configurations", () => {
    const settings = Object.entries(project.pbxXCBuildConfigurationSection()).filter(isNotComment)
      .map(([, { buildSettings }]) => buildSettings)
      .filter(({ PRODUCT_BUNDLE_IDENTIFIER }) => PRODUCT_BUNDLE_IDENTIFIER)
      .map(({ PRODUCT_BUNDLE_IDENTIFIER, MARKETING_VERSION }) => [unquote(PRODUCT_BUNDLE_IDENTIFIER), MARKETING_VERSION])
    expect(settings).toEqual(Array(2).fill(['app.offlinefolders.organizer', readJson('package.json').version]))
    expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)')
  })

  test('has an icon that the App Store accepts: 1024 pixels, with no transparency', () => {
    const folder = `${APP}/Images.xcassets/AppIcon.appiconset`
    const png = fs.readFileSync(inProject(folder, readJson(folder, 'Contents.json').images[0].filename))
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[PNG_COLOUR_TYPE_OFFSET]]).toEqual([1024, 1024, PNG_WITHOUT_ALPHA])
  })

  test('has the image that the launch screen shows', async () => {
    const { document } = await XML.parseXMLAsync(readText(APP, 'SplashScreen.storyboard'))
    const { image } = document.scenes[0].scene[0].objects[0].viewController[0].view[0].subviews[0].imageView[0].$
    const folder = `${APP}/Images.xcassets/${image}.imageset`
    expect(fs.readdirSync(inProject(folder))).toContain(readJson(folder, 'Contents.json').images[0].filename)
  })

  test("bundles with the Expo CLI's telemetry off", () => {
    expect(readText('ios/.xcode.env')).toMatch(/^export EXPO_NO_TELEMETRY=1$/m)
  })
})

describe('the Podfile', () => {
  test('builds the camera and microphone handlers of react-native-permissions', () => {
    const handlers = podfile.match(/^setup_permissions\(\[(.*)\]\)/m)[1].match(/\w+/g)
    expect(handlers).toEqual(['Camera', 'Microphone'])
    expect(fs.readdirSync(inProject(libraries['react-native-permissions'], 'ios'))).toEqual(expect.arrayContaining(handlers))
  })

  test("gives the SQLite options to quick-sqlite's pod", () => {
    const [, pod] = readText(libraries['react-native-quick-sqlite'], 'react-native-quick-sqlite.podspec').match(/s\.name\s*= "(.+)"/)
    expect(podfile).toContain(`target.name == '${pod}'`)
    expect(podfile).toMatch(/^\s*configuration\.build_settings\['GCC_PREPROCESSOR_DEFINITIONS'\] = defines \| QUICK_SQLITE_DEFINES$/m)
  })
})
