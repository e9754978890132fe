// Writes every generated file. With --check, writes nothing and prints the stale paths.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { generateActivityTable, generateDaySpiritTable } from './generators/almanacTables';
import { generateLunarYears, generateSolarTermStarts } from './generators/calendarTables';
import type { GeneratedFile } from './generators/generatedFile';
import { generateLicenses } from './generators/licenses';
import { generateSerifFont } from './generators/serifFont';

function isStale({ path, content }: GeneratedFile): boolean {
  return !existsSync(path) || !readFileSync(path).equals(Buffer.from(content));
}

async function generateFiles(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const files = [
    generateLunarYears(),
    generateSolarTermStarts(),
    generateActivityTable(),
    generateDaySpiritTable(),
    generateLicenses(),
    await generateSerifFont(),
  ];
  for (const { path, content } of files.filter(isStale)) {
    if (options.check) {
      console.log(`${path} is stale; run \`npm run generate\``);
      process.exitCode = 1;
    } else {
      writeFileSync(path, content);
      console.log(`Wrote ${path}`);
    }
  }
}

void generateFiles();
