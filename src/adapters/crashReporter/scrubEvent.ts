import { AppError } from '@rigwright/domain';
import { type ErrorEvent, type Exception, type StackFrame } from '@sentry/react-native';
import { FirebaseError } from 'firebase/app';

function getErrorCode(error: unknown): string | undefined {
  if (error instanceof AppError) return error.errorCode;
  return error instanceof FirebaseError ? error.code : undefined;
}

/** A parser takes a line of a multi-line message for a frame, and such a frame has no line number. */
function scrubFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({ lineno }) => lineno !== undefined)
    .map(({ filename, function: functionName, lineno, colno, in_app, platform }) => ({
      filename,
      function: functionName,
      lineno,
      colno,
      in_app,
      platform,
    }));
}

function scrubException(
  { type, mechanism, stacktrace }: Exception,
  errorCode: string | undefined,
): Exception {
  return {
    type,
    value: errorCode,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: scrubFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Returns only the fields of `event` that cannot hold users' text. A name or a plate has no pattern to
 * search for, so an error's message is replaced by the code of `error`, if it has one.
 */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta, contexts } =
    event;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: {
      values: event.exception?.values?.map((exception) => scrubException(exception, getErrorCode(error))),
    },
  };
}
