/** Runs the steps of a release build that need neither the Android SDK nor Xcode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

/** The part of `react-native config` that says on which platforms each package is linked. */
interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const OUTPUT_DIRECTORY = 'build/bundles';
const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';
const UNSHIPPED_PACKAGES = ['react-native-web', 'react-dom'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNative(command: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], {
    encoding: 'utf8',
  });
}

/** Returns the paths of the bundled modules, relative to the project and with forward slashes. */
function compileBundle(platform: Platform): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative('bundle', {
    platform,
    dev: 'false',
    // As in the Gradle and Xcode builds, which leave minification to hermesc.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': `${OUTPUT_DIRECTORY}/${platform}-assets`,
  });
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  // -O0 rejects the same syntax as a release build's -O, in seconds instead of minutes.
  execFileSync(hermescPath, ['-emit-binary', '-O0', '-w', '-out', bytecodePath, bundlePath]);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  console.log(`${platform}: compiled ${sources.length} modules`);
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

function getPackageNames(modulePaths: string[]): string[] {
  const packageNames = modulePaths.flatMap(
    modulePath => /^node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(modulePath)?.[1] ?? [],
  );
  return [...new Set(packageNames)];
}

function needsAutolinking(packageName: string): boolean {
  return (
    packageName !== 'react-native' &&
    readdirSync(`node_modules/${packageName}`).some(fileName => fileName.endsWith('.podspec'))
  );
}

function findErrors(platform: Platform, modulePaths: string[], config: AutolinkingConfig) {
  const isLinked = (name: string) => Boolean(config.dependencies[name]?.platforms[platform]);
  const packageNames = getPackageNames(modulePaths);
  const forbiddenPackages = [
    ...UNSHIPPED_PACKAGES,
    ...(platform === 'ios' ? [ML_KIT_PACKAGE] : []),
  ];

  return [
    ...modulePaths
      .filter(modulePath => modulePath.startsWith('dev/'))
      .concat(packageNames.filter(name => forbiddenPackages.includes(name)))
      .map(name => `${name} must not be in the ${platform} bundle`),
    ...forbiddenPackages.filter(isLinked).map(name => `${name} must not be linked on ${platform}`),
    ...packageNames
      .filter(name => needsAutolinking(name) && !isLinked(name))
      .map(name => `${name} is in the ${platform} bundle, but its native code is not linked`),
  ];
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNative('config'));
runReactNative('codegen', { platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen` });
const errors = PLATFORMS.flatMap(platform =>
  findErrors(platform, compileBundle(platform), autolinkingConfig),
);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Codegen, autolinking and bundle contents passed.');
}
