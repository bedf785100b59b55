import { execFileSync } from 'node:child_process';
import { cpSync, renameSync, rmSync } from 'node:fs';
import { postgresProgram } from '../../scripts/throwawayPostgres.js';

/** Backs up as docs/server.md says, and returns the function that restores. */
export function backUp({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) {
    const input = execFileSync(postgresProgram('pg_dump'), ['--format=custom', DATABASE_URL]);
    const options = ['--clean', '--if-exists', '--single-transaction', '--dbname', DATABASE_URL];
    return () => execFileSync(postgresProgram('pg_restore'), options, { input });
  }
  cpSync(`${DATA_DIR}/postgres`, `${DATA_DIR}/backup`, { recursive: true });
  return () => {
    rmSync(`${DATA_DIR}/postgres`, { recursive: true });
    renameSync(`${DATA_DIR}/backup`, `${DATA_DIR}/postgres`);
  };
}
