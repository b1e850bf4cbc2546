import fs from 'node:fs'
import path from 'node:path'
import { name as appName } from '../app.json'
import { version } from '../package.json'

const ANDROID_MAIN = 'android/app/src/main'
const IOS_ICON_SET = 'ios/Hearmark/Images.xcassets/AppIcon.appiconset'
const PNG_COLOR_TYPE_RGB = 2

function resolvePath(relativePath: string) {
  return path.join(__dirname, '..', relativePath)
}

function readText(relativePath: string) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8')
}

/** Removes comments and the whitespace between tags, and collapses other whitespace. */
function readXml(relativePath: string) {
  return readText(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ')
    .replaceAll('> <', '><')
}

function readPngHeader(relativePath: string) {
  const bytes = fs.readFileSync(resolvePath(relativePath))
  return {
    widthPx: bytes.readUInt32BE(16),
    heightPx: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  }
}

function getCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1])
}

const manifest = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`)
const gradleScript = readText('android/app/build.gradle')
const infoPlist = readXml('ios/Hearmark/Info.plist')
const xcodeProject = readText('ios/Hearmark.xcodeproj/project.pbxproj')

describe('Android project', () => {
  it('has the version of package.json', () => {
    expect(getCaptures(gradleScript, /versionName "(.+)"/g)).toEqual([version])
  })

  it('starts the component that index.js registers', () => {
    expect(
      readText(`${ANDROID_MAIN}/java/app/hearmark/MainActivity.kt`)
    ).toContain(`getMainComponentName(): String = "${appName}"`)
  })

  it('signs only the debug build type with the debug key', () => {
    expect(
      getCaptures(gradleScript, /(\w+) \{[^{}]*signingConfigs\.debug/g)
    ).toEqual(['debug'])
  })

  // React Native's Gradle plugin sets the usesCleartextTraffic placeholder to false in release builds.
  it('allows plain http with a literal attribute', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"')
  })

  it('has no network security configuration, which would override usesCleartextTraffic', () => {
    expect(manifest).not.toContain('android:networkSecurityConfig')
  })

  it('declares only the permissions that the app uses', () => {
    expect(getCaptures(manifest, /permission\.(\w+)" \/>/g)).toEqual([
      'INTERNET',
      'RECORD_AUDIO',
      'POST_NOTIFICATIONS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
    ])
  })

  it('removes the unused permissions that libraries add', () => {
    expect(
      getCaptures(manifest, /permission\.(\w+)" tools:node="remove"/g)
    ).toEqual([
      'WRITE_EXTERNAL_STORAGE',
      'READ_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
    ])
  })

  it('declares foreground services for playback and recording', () => {
    expect(getCaptures(manifest, /foregroundServiceType="(\w+)"/g)).toEqual([
      'mediaPlayback',
      'microphone',
    ])
  })

  it.each([
    'android:allowBackup="true"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:fullBackupContent="@xml/backup_rules"',
  ])('configures backup with %s', (attribute) => {
    expect(manifest).toContain(attribute)
  })

  it.each([
    [
      'cloud-backup',
      'data_extraction_rules.xml',
      ['diagnostics', 'app_webview', 'imports'],
    ],
    [
      'device-transfer',
      'data_extraction_rules.xml',
      ['diagnostics', 'app_webview'],
    ],
    [
      'full-backup-content',
      'backup_rules.xml',
      ['diagnostics', 'app_webview', 'imports'],
    ],
  ])('%s in %s excludes only %j', (tag, fileName, expectedPaths) => {
    const rules = readXml(`${ANDROID_MAIN}/res/xml/${fileName}`).split(
      `${tag}>`
    )[1]!

    expect(rules.match(/(?<=<exclude [^>]*path=")\w+/g)).toEqual(expectedPaths)
  })
})

describe('iOS project', () => {
  const fontFileNames = fs
    .readdirSync(resolvePath('assets/fonts'))
    .filter((fileName) => fileName.endsWith('.ttf'))
  const icons: { filename: string; size: string; scale: string }[] = JSON.parse(
    readText(`${IOS_ICON_SET}/Contents.json`)
  ).images

  it('has the version of package.json in Debug and Release', () => {
    expect(getCaptures(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
      version,
      version,
    ])
  })

  it('starts the component that index.js registers', () => {
    expect(readText('ios/Hearmark/AppDelegate.swift')).toContain(
      `withModuleName: "${appName}"`
    )
  })

  it('declares the scene delegate that the iOS 27 SDK requires', () => {
    expect(infoPlist).toContain(
      '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>'
    )
  })

  it('lists every Swift file in the Sources build phase', () => {
    const swiftFileNames = fs
      .readdirSync(resolvePath('ios/Hearmark'))
      .filter((fileName) => fileName.endsWith('.swift'))

    expect(getCaptures(xcodeProject, /(\S+) in Sources \*\/,/g).sort()).toEqual(
      swiftFileNames.sort()
    )
  })

  it('allows plain http', () => {
    expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><true/>')
  })

  it('has no other NSAllows key, which would override NSAllowsArbitraryLoads', () => {
    expect(infoPlist.match(/NSAllows\w+/g)).toEqual(['NSAllowsArbitraryLoads'])
  })

  it('declares audio as its only background mode', () => {
    expect(infoPlist).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>'
    )
  })

  it('has a purpose string for each protected resource', () => {
    expect(
      getCaptures(infoPlist, /NS(\w+)UsageDescription<\/key><string>[^<]/g)
    ).toEqual([
      'Camera',
      'LocalNetwork',
      'Microphone',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ])
  })

  it('declares each required-reason API category that a library calls', () => {
    const privacyManifest = readXml('ios/Hearmark/PrivacyInfo.xcprivacy')

    expect(getCaptures(privacyManifest, /APICategory(\w+)/g).sort()).toEqual([
      'DiskSpace',
      'FileTimestamp',
      'SystemBootTime',
      'UserDefaults',
    ])
  })

  it('copies every text font into the app', () => {
    expect(getCaptures(xcodeProject, /(\S+) in Resources \*\/,/g)).toEqual(
      expect.arrayContaining(fontFileNames)
    )
  })

  it('registers every text font and the icon font', () => {
    expect(getCaptures(infoPlist, /<string>([\w-]+\.ttf)/g).sort()).toEqual(
      [...fontFileNames, 'Lucide.ttf'].sort()
    )
  })

  it.each(icons)(
    'has $filename as an opaque image of its declared size',
    ({ filename, size, scale }) => {
      const sizePx = Number.parseFloat(size) * Number.parseFloat(scale)

      expect(readPngHeader(`${IOS_ICON_SET}/${filename}`)).toEqual({
        widthPx: sizePx,
        heightPx: sizePx,
        colorType: PNG_COLOR_TYPE_RGB,
      })
    }
  )
})
