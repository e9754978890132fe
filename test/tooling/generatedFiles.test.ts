import { spawnSync } from 'node:child_process';

test('no generated file is stale', () => {
  const { stdout, status } = spawnSync('npx', ['tsx', 'scripts/generate.ts', '--check'], {
    encoding: 'utf8',
  });

  expect({ stdout, status }).toEqual({ stdout: '', status: 0 });
});
