// Checks the output of `expo export --source-maps` and the fonts against the release limits.
// Usage: tsx scripts/checkBundles.ts [project directory]
import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const MAX_FONT_BYTES = 1_000_000;
/** Source map paths are relative to the project root and start with a slash. */
const TOOLING_MODULE_PATH = /^\/(dev|scripts|test)\//;
const FONT_EXTENSIONS = ['ttf', 'otf'];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const projectDirectory = process.argv[2] ?? '.';
const exportDirectory = `${projectDirectory}/dist`;

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkTotalSize(name: string, paths: string[], maxBytes: number): void {
  const byteCount = paths.reduce((sum, path) => sum + statSync(path).size, 0);
  console.log(`${name}: ${byteCount} of ${maxBytes} bytes`);
  if (byteCount > maxBytes) {
    reportFailure(`${name} must be at most ${maxBytes} bytes, received ${byteCount}`);
  }
}

function checkModules(name: string, sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Guards against a change of path format, under which no path would match TOOLING_MODULE_PATH.
  if (!sources.includes('/index.tsx')) reportFailure(`${sourceMapPath} must list /index.tsx`);
  for (const modulePath of sources.filter((path) => TOOLING_MODULE_PATH.test(path))) {
    reportFailure(`${name} must not contain ${modulePath}`);
  }
}

/** Lists the fonts that the expo-font plugin embeds and those that modules import. */
function listFontPaths({ assets }: PlatformMetadata): string[] {
  return [
    ...globSync(`${projectDirectory}/assets/**/*.{${FONT_EXTENSIONS.join(',')}}`),
    ...assets
      .filter(({ ext }) => FONT_EXTENSIONS.includes(ext))
      .map(({ path }) => `${exportDirectory}/${path}`),
  ];
}

function checkPlatform(platform: string): void {
  const metadataPath = `${exportDirectory}/metadata.json`;
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8'));
  const metadata: PlatformMetadata | undefined = fileMetadata[platform];
  if (!metadata?.bundle.endsWith('.hbc')) {
    reportFailure(`${metadataPath} must list a Hermes bundle for ${platform}`);
    return;
  }
  const bundlePath = `${exportDirectory}/${metadata.bundle}`;
  checkTotalSize(`${platform} bundle`, [bundlePath], MAX_BUNDLE_BYTES);
  checkModules(`${platform} bundle`, `${bundlePath}.map`);
  checkTotalSize(`${platform} fonts`, listFontPaths(metadata), MAX_FONT_BYTES);
}

PLATFORMS.forEach(checkPlatform);
