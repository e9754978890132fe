import { runNode } from '../support/childProcess';

const ESLINT_PATH = 'node_modules/eslint/bin/eslint.js';

function listViolatedRules(filePath, source) {
  const stdout = runNode(
    [ESLINT_PATH, '--format', 'json', '--stdin', '--stdin-filename', filePath],
    { input: source, expectedStatus: 1 },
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
