// SQLSTATE classes for a lost connection, lack of resources and a shutdown, then Node's own codes.
const OUTAGE_CODE = /^(08...|53...|57P..|ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the database is away, as opposed to a fault in our own query. */
export const isDatabaseOutage = ({ code, message, syscall }) =>
  syscall === 'connect' || OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
