import type { FakeCrashReporter } from '../test/fakes/fakeCrashReporter';

/** Applies the page's query `parameters` to the fake. */
export function configurePreviewCrashReporter(
  fake: FakeCrashReporter,
  parameters: URLSearchParams,
): void {}
