/**
 * Something that went wrong and that a screen can name. `code` is the server's error code,
 * or `offline`, `timeout`, `cancelled`, `storage_failed` or `newer_format`.
 */
export class Failure extends Error {
  constructor(code, { status, body = {}, cause } = {}) {
    super(code, { cause });
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

export const isUnreachable = (failure) => failure?.code === 'offline' || failure?.code === 'timeout';
