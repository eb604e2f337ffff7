// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BYTECODE_MEGABYTES = 7;
const BYTES_PER_MEGABYTE = 1_000_000;

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Partial<Record<Platform, object | null>> }>
  >;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function resolvePackagePath(
  packageName: string,
  ...segments: string[]
): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName, ...segments);
}

/** Returns the command's standard output. On a failure, the error includes its standard error. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: 64 * BYTES_PER_MEGABYTE,
    stdio: 'pipe',
  });
}

function runReactNativeCli(args: string[]): string {
  const cliPath = resolvePackagePath('react-native', 'cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

/** Writes the bundle and its source map, and returns the bundle's path. */
function buildReleaseBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function checkNoDevelopmentModules(bundlePath: string): void {
  const { sections } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  ) as IndexSourceMap;
  const modulePaths = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source));
  if (!modulePaths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js`);
  }
  const developmentPaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(`dev${path.sep}`),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentPaths.join(', ')}`);
  }
}

/** Compiles with the flags of a release build, and returns the bytecode's size in megabytes. */
function compileBytecode(bundlePath: string): number {
  const hermescPath = HERMESC_PATH_BY_HOST[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(resolvePackagePath('hermes-compiler', 'hermesc', hermescPath), [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = buildReleaseBundle(platform);
  checkNoDevelopmentModules(bundlePath);
  const megabytes = compileBytecode(bundlePath);
  const size = `${megabytes.toFixed(2)} MB of Hermes bytecode (limit ${MAX_BYTECODE_MEGABYTES} MB)`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`the ${platform} release bundle has ${size}`);
  }
  console.log(`${platform}: ${size}, no module from dev/`);
}

function checkAutolinking(): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  const nativePackages = Object.keys(dependencies).filter(packageName =>
    fs.existsSync(resolvePackagePath(packageName, 'android', 'build.gradle')),
  );
  for (const packageName of nativePackages) {
    for (const platform of PLATFORMS) {
      if (!config.dependencies[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`autolinking: ${nativePackages.length} native packages linked`);
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  const output = runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  if (!fs.existsSync(outputPath)) {
    throw new Error(`codegen wrote nothing to ${outputPath}:\n${output}`);
  }
  console.log(`${platform}: codegen succeeded`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkReleaseBundle);
