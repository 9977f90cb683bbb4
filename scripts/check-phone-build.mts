// Checks what a phone build needs without the platforms' SDKs: autolinking and the release bundle.
// Usage: npm run check:phone [-- android | ios]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 5_000_000;

const appDirectory = path.resolve('apps/mobile');
const outputDirectory = path.join(appDirectory, 'build');
const hermesBinaries: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function runReactNative(...args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.resolve('node_modules/react-native/cli.js'), ...args],
    {
      cwd: appDirectory,
      encoding: 'utf8',
      env: { ...process.env, DOROBAR_API_URL: 'https://dorobar.example' },
    },
  );
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function hasNativeCode(packageName: string): boolean {
  return [appDirectory, '.']
    .map(directory => path.join(directory, 'node_modules', packageName))
    .filter(directory => fs.existsSync(directory))
    .flatMap(directory => fs.readdirSync(directory))
    .some(entryName => PLATFORMS.includes(entryName));
}

function checkAutolinking() {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  const manifest = readJson<{ dependencies: object }>(path.join(appDirectory, 'package.json'));
  const nativePackages = Object.keys(manifest.dependencies).filter(hasNativeCode);
  for (const platform of PLATFORMS) {
    const unlinkedPackages = nativePackages.filter(
      packageName => !config.dependencies[packageName]?.platforms[platform],
    );
    assert(unlinkedPackages.length === 0, `${platform}: not autolinked: ${unlinkedPackages}`);
  }
  console.log(`Autolinking lists all ${nativePackages.length} native packages on both platforms.`);
}

function checkBundle(platform: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const devSources = readJson<{ sources: string[] }>(sourceMapPath).sources.filter(source =>
    path.resolve(appDirectory, source).startsWith(path.join(appDirectory, 'dev', path.sep)),
  );
  assert(devSources.length === 0, `${platform}: the bundle contains ${devSources}`);

  const bundleBytes = fs.statSync(bundlePath).size;
  const summary = `${platform}: ${formatMegabytes(bundleBytes)} of JavaScript`;
  assert(
    bundleBytes < MAX_BUNDLE_BYTES,
    `${summary}, expected under ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
  );

  const hermesPath = `node_modules/hermes-compiler/hermesc/${hermesBinaries[process.platform]}`;
  execFileSync(hermesPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  console.log(`${summary}, ${formatMegabytes(fs.statSync(bytecodePath).size)} of Hermes bytecode.`);
}

const requestedPlatforms = process.argv.slice(2);
fs.mkdirSync(outputDirectory, { recursive: true });
checkAutolinking();
(requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS).forEach(checkBundle);
