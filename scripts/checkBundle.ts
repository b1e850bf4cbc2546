// Runs the steps of both release builds that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { dependencies } from '../package.json'

const PLATFORMS = ['android', 'ios'] as const
const OUTPUT_DIRECTORY = 'build/bundle'
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|node_modules\/react-native-web\//
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
)

type Platform = (typeof PLATFORMS)[number]
type AutolinkingConfig = {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>
}

/** Runs a script of the react-native package and returns its stdout. */
function runReactNativeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join('node_modules/react-native', scriptPath), ...args],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }
  )
}

function hasNativeCode(packageName: string): boolean {
  return fs
    .readdirSync(path.join('node_modules', packageName))
    .some((name) => name === 'android' || name.endsWith('.podspec'))
}

function checkAutolinking(platform: Platform): void {
  const config: AutolinkingConfig = JSON.parse(
    runReactNativeScript('cli.js', ['config', `--platform=${platform}`])
  )
  const unlinkedPackages = Object.keys(dependencies)
    .filter((name) => name !== 'react-native' && hasNativeCode(name))
    .filter((name) => !config.dependencies[name]?.platforms[platform])
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`
    )
  }
}

function runCodegen(platform: Platform): void {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen', platform)}`,
  ])
}

function buildBundle(platform: Platform, bundlePath: string): void {
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified JavaScript to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, 'assets', platform)}`,
  ])
}

/** Writes Hermes bytecode and a source map from its offsets to the original sources. */
function compileBundle(
  bundlePath: string,
  bytecodePath: string,
  composedMapPath: string
): void {
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ])
  runReactNativeScript('scripts/compose-source-maps.js', [
    `${bundlePath}.map`,
    `${bytecodePath}.map`,
    '-o',
    composedMapPath,
  ])
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8')
  )
  const forbiddenSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development-only sources:\n${forbiddenSources.join('\n')}`
    )
  }
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`)
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)
  const composedMapPath = path.join(
    OUTPUT_DIRECTORY,
    `${platform}.composed.map`
  )

  checkAutolinking(platform)
  runCodegen(platform)
  buildBundle(platform, bundlePath)
  // Metro's map is checked because the composed map omits JSON modules.
  checkSources(`${bundlePath}.map`)
  compileBundle(bundlePath, bytecodePath, composedMapPath)

  const sizeKib = Math.round(fs.statSync(bytecodePath).size / 1024)
  console.log(
    `${platform}: ${sizeKib} KiB of Hermes bytecode, source map in ${composedMapPath}`
  )
}
