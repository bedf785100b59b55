import { z } from 'zod/v3';

// A cursor is the last revision that a device has read, then the account's checkpoint at that time.
// An account that has never been written to has no checkpoint.
const CURSOR = /^(0|\d{1,15}\.[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/;

export const cursorField = z
  .string()
  .regex(CURSOR, 'invalid_cursor')
  .nullable()
  .transform((cursor) => {
    const [revision, checkpoint = null] = (cursor ?? '0').split('.');
    return { revision: Number(revision), checkpoint };
  });

export const writeCursor = (revision, checkpoint) => (checkpoint ? `${revision}.${checkpoint}` : '0');
