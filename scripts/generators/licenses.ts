import { globSync, readFileSync } from 'node:fs';

import type { GeneratedFile } from './generatedFile';
import { dependencies } from '../../package.json';

interface License {
  name: string;
  licenseId: string;
  text: string;
}

const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/noto-serif-tc/LICENSE_FONT';

function readPackageLicense(name: string): License {
  const directory = `node_modules/${name}`;
  const [licensePath] = globSync(`${directory}/LICENSE*`);
  if (!licensePath) throw new Error(`${directory} has no LICENSE file`);
  const { license } = JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
  return { name, licenseId: license, text: readFileSync(licensePath, 'utf8') };
}

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/-{10,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');
}

/** Covers the sources of the tables and the font, and every direct runtime dependency. */
export function generateLicenses(): GeneratedFile {
  const licenses: License[] = [
    readPackageLicense('tyme4ts'),
    { name: 'Noto Serif TC', licenseId: 'OFL-1.1', text: readFileSync(FONT_LICENSE_PATH, 'utf8') },
    ...Object.keys(dependencies).map(readPackageLicense),
  ];
  const rows = licenses.map((license) => ({ ...license, text: unwrapParagraphs(license.text) }));
  return {
    path: 'src/content/licenses.generated.json',
    content: `${JSON.stringify(rows, null, 2)}\n`,
  };
}
