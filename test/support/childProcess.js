import { spawnSync } from 'node:child_process';

// Only PATH is inherited. Variables such as SENTRY_AUTH_TOKEN and NODE_OPTIONS change the output.
const ENVIRONMENT = { PATH: process.env.PATH, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the stdout of Node. Throws when the exit status is not `expectedStatus`. */
export function runNode(nodeArguments, { env, expectedStatus = 0, ...spawnOptions } = {}) {
  const { error, status, stdout, stderr } = spawnSync(process.execPath, nodeArguments, {
    ...spawnOptions,
    encoding: 'utf8',
    env: { ...ENVIRONMENT, ...env },
  });
  if (error) throw error;
  if (status !== expectedStatus) {
    throw new Error(
      `exit status must be ${expectedStatus}, received ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
