import { spawnSync } from 'node:child_process';

function listViolatedRules(filePath, source) {
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { input: source, encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages.map((message) => message.ruleId);
}

test.each([
  ['an earlier layer', 'src/domain/example.ts', '../ui/Text'],
  ['another screen', 'src/screens/today/example.ts', '../calendar/DayCell'],
  ['a fake', 'src/ui/example.ts', '../../test/fakes/fakeClock'],
])('the linter rejects an import of %s', (_description, filePath, importPath) => {
  expect(listViolatedRules(filePath, `import '${importPath}';\n`)).toEqual([
    'import/no-restricted-paths',
  ]);
});
