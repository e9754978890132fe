import { runNode } from '../support/childProcess';

test('no generated file is stale', () => {
  expect(runNode(['--import', 'tsx', 'scripts/generate.ts', '--check'])).toBe('');
});
