import type { FakeCrashReporter } from '../test/fakes/fakeCrashReporter';

/** With the query parameter `crash=<route name>`, opening that screen shows the recovery screen. */
export function configurePreviewCrashReporter(
  fake: FakeCrashReporter,
  parameters: URLSearchParams,
): void {
  const { setScreenName } = fake;
  fake.setScreenName = (screenName) => {
    setScreenName(screenName);
    if (screenName === parameters.get('crash')) throw new Error(`Simulated crash in ${screenName}`);
  };
}
