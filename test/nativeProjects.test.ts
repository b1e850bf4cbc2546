import fs from 'node:fs'
import path from 'node:path'

function readXmlWithoutComments(relativePath: string) {
  return fs
    .readFileSync(path.join(__dirname, '..', relativePath), 'utf8')
    .replace(/<!--.*?-->/gs, '')
}

describe('plain http in a release build', () => {
  const manifest = readXmlWithoutComments(
    'android/app/src/main/AndroidManifest.xml'
  )
  const infoPlist = readXmlWithoutComments('ios/Hearmark/Info.plist')

  // React Native's Gradle plugin sets the template's placeholder to false in release builds.
  it('is allowed on Android by a literal attribute', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="true"')
  })

  it('is not overridden on Android by a network security configuration', () => {
    expect(manifest).not.toContain('android:networkSecurityConfig')
  })

  it('is allowed on iOS', () => {
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<true\/>/)
  })

  it('is not overridden on iOS by another NSAllows key', () => {
    expect(infoPlist.match(/NSAllows\w+/g)).toEqual(['NSAllowsArbitraryLoads'])
  })
})
