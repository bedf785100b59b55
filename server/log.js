import pino from 'pino';

// A database or mail error can quote a user's text or address, in its message too.
// So a log keeps what kind of error it was and where it came from.
const describeError = (error) => ({
  type: error?.constructor?.name,
  code: error?.code,
  constraint: error?.constraint,
  message: error?.code ? undefined : error?.message,
  stack: error?.stack?.match(/^ {4}at .*/gm)?.map((frame) => frame.trim()),
});

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
