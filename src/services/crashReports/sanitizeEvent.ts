import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS_NAME = /^[A-Za-z]*Error$/;
const BUNDLE_FILENAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/**
 * Keeps only the position, from which the source map restores the function name. The SDK parses
 * frames from text that includes the error message, so a frame's own strings can be user input.
 */
function sanitizeFrame({ filename = '', lineno, colno, in_app }: StackFrame): StackFrame[] {
  return BUNDLE_FILENAMES.includes(filename) ? [{ filename, lineno, colno, in_app }] : [];
}

/** Omits the message, because JSON.parse and schema errors quote their input. */
function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap(sanitizeFrame) },
  };
}

/** Rebuilds `event` from an allowlist of fields that cannot hold user input. */
export function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    tags: { screen: event.tags?.screen },
    contexts: { device: { model: device?.model }, os: { name: os?.name, version: os?.version } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
