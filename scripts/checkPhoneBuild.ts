// Runs the steps of a phone build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig, dependencies } from '../package.json';
import { checkXcodeProject } from './xcodeProject';

type Platform = 'android' | 'ios';

const PLATFORMS: Platform[] = ['android', 'ios'];

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

/** Returns the standard output, and throws when the exit status is not 0. */
function runCommand(executable: string, commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  });
}

function checkAutolinking(platform: Platform): void {
  const config = JSON.parse(
    runCommand('expo-modules-autolinking', [
      'react-native-config',
      '--json',
      `--platform=${platform}`,
    ]),
  );
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  for (const name of nativePackages) {
    assert(config.dependencies[name], `${name} is not linked on ${platform}.`);
  }
  console.log(`${platform}: ${nativePackages.length} native packages linked`);
}

function checkCodegen(outputDirectory: string): void {
  runCommand('react-native', [
    'codegen',
    '--source=app',
    `--outputPath=${outputDirectory}`,
  ]);
  const fileNames = readdirSync(outputDirectory, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);
  for (const name of [
    'NativeBillingSpec.java',
    `${codegenConfig.name}-generated.mm`,
  ]) {
    assert(fileNames.includes(name), `Codegen did not write ${name}.`);
  }
  console.log(`codegen: ${codegenConfig.name} generated`);
}

function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  checkBundleSources(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: release bundle is ${megabytes} MB of bytecode`);
}

function checkBundleSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  // The filter below relies on this path format.
  assert(sources.includes('/App.tsx'), `${sourceMapPath} lacks /App.tsx.`);
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert(
    devSources.length === 0,
    `The release bundle contains ${devSources.join(', ')}.`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'castmark-phone-'));
try {
  checkXcodeProject();
  checkCodegen(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkAutolinking(platform);
    checkReleaseBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
