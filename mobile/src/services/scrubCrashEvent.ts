import type { Event } from '@bugsnag/expo';

type BugsnagError = Event['errors'][number];
type Stackframe = BugsnagError['stacktrace'][number];

const REMOVED_MESSAGE = '[message removed]';

const ERROR_CLASS_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const NATIVE_ERROR_CODE_PATTERN = /^ERR_[A-Z_]+$/;
/** Hermes writes "address at" before the name of a bytecode bundle. */
const FRAME_FILE_PATTERN = /^(address at )?[\w.-]+\.(bundle|jsbundle|js|tsx?)$/;
const FRAME_METHOD_PATTERN = /^[A-Za-z_$?][\w$.<> ]*$/;

function getMatchingText(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

/** Returns no frame for a line of the message that the stack parser mistook for one. */
function scrubStackframe({ file, method, lineNumber, columnNumber }: Stackframe): Stackframe[] {
  // On iOS the bundle's directory holds a UUID that identifies the installation.
  const fileName = getMatchingText(file?.replace(/\S*\//, ''), FRAME_FILE_PATTERN);
  if (fileName === undefined) {
    return [];
  }
  const methodName = getMatchingText(method, FRAME_METHOD_PATTERN);
  return [{ file: fileName, method: methodName, lineNumber, columnNumber }];
}

function scrubError({ errorClass, stacktrace, type }: BugsnagError, code?: string): object {
  return {
    errorClass: getMatchingText(errorClass, ERROR_CLASS_PATTERN) ?? 'Error',
    message: code ?? REMOVED_MESSAGE,
    stacktrace: stacktrace.flatMap(scrubStackframe),
    type,
  };
}

/**
 * Returns `event` in the format of Bugsnag's Error Reporting API, built from an allowlist of
 * fields. Any message can quote a word, a storage key or JSON, so none is kept.
 */
export function scrubCrashEvent(event: Event): object {
  const { app, device } = event;
  const code = getMatchingText(event.originalError?.code, NATIVE_ERROR_CODE_PATTERN);
  return {
    // The errors after the first are its causes.
    exceptions: event.errors.map((error, index) =>
      scrubError(error, index === 0 ? code : undefined),
    ),
    severity: event.severity,
    unhandled: event.unhandled,
    app: {
      version: app.version,
      versionCode: app.versionCode,
      bundleVersion: app.bundleVersion,
      releaseStage: app.releaseStage,
      type: app.type,
    },
    device: {
      manufacturer: device.manufacturer,
      model: device.model,
      osName: device.osName,
      osVersion: device.osVersion,
    },
  };
}
