import type { CrashReporter } from '../../src/services/crashReporter';

export type FakeCrashReporter = CrashReporter;

export function createFakeCrashReporter(): FakeCrashReporter {
  return {};
}
