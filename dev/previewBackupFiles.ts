import type { FakeBackupFiles } from '../test/fakes/fakeBackupFiles';

/** Applies the page's query `parameters` to the fake. */
export function configurePreviewBackupFiles(
  fake: FakeBackupFiles,
  parameters: URLSearchParams,
): void {}
