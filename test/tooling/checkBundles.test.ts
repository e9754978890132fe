import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Runs the script on a temporary project that is exactly at the limits, plus `fileOverrides`. */
function checkBundles(fileOverrides = {}) {
  const files = {
    'assets/fonts/serif.ttf': Buffer.alloc(1_000_000),
    'dist/metadata.json': createMetadata(),
    'dist/ios.hbc': Buffer.alloc(6_000_000),
    'dist/ios.hbc.map': createSourceMap(),
    'dist/android.hbc': Buffer.alloc(6_000_000),
    'dist/android.hbc.map': createSourceMap('/node_modules/library/dev/index.js'),
    ...fileOverrides,
  };
  const projectDirectory = mkdtempSync(join(tmpdir(), 'check-bundles-'));
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(projectDirectory, relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
  // Without npx or inherited variables, stderr holds no warning about the machine's configuration.
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/checkBundles.ts', projectDirectory],
    { encoding: 'utf8', env: {} },
  );
  rmSync(projectDirectory, { recursive: true });
  return { status, stderr };
}

function createMetadata(platformOverrides = {}) {
  const ios = { bundle: 'ios.hbc', assets: [] };
  const android = { bundle: 'android.hbc', assets: [] };
  return JSON.stringify({ fileMetadata: { ios, android, ...platformOverrides } });
}

function createSourceMap(...modulePaths) {
  return JSON.stringify({ sources: ['/index.tsx', ...modulePaths] });
}

test('passes an export that is exactly at the limits', () => {
  expect(checkBundles()).toEqual({ status: 0, stderr: '' });
});

test('fails a bundle that is one byte over 6 MB', () => {
  expect(checkBundles({ 'dist/android.hbc': Buffer.alloc(6_000_001) })).toEqual({
    status: 1,
    stderr: 'android bundle must be at most 6000000 bytes, received 6000001\n',
  });
});

test.each(['/test/fakes/fakeClock.ts', '/dev/previewServices.ts'])(
  'fails a bundle that contains %s',
  (modulePath) => {
    expect(checkBundles({ 'dist/ios.hbc.map': createSourceMap(modulePath) })).toEqual({
      status: 1,
      stderr: `ios bundle must not contain ${modulePath}\n`,
    });
  },
);

test('counts a font that a module imports towards the 1 MB', () => {
  const ios = { bundle: 'ios.hbc', assets: [{ path: 'assets/icons', ext: 'ttf' }] };

  expect(
    checkBundles({ 'dist/metadata.json': createMetadata({ ios }), 'dist/assets/icons': 'x' }),
  ).toEqual({ status: 1, stderr: 'ios fonts must be at most 1000000 bytes, received 1000001\n' });
});

test('fails an export that lacks a platform', () => {
  expect(checkBundles({ 'dist/metadata.json': createMetadata({ ios: undefined }) })).toEqual({
    status: 1,
    stderr: expect.stringContaining('must list a Hermes bundle for ios'),
  });
});
