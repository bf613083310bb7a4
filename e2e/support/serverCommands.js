import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

/** Makes a locked session one that was played today, through the server's own periodic task. */
export function endSession(session) {
  return promisify(execFile)('poetry', ['run', 'python', '-m', 'dev.end_session', session.id], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, DATABASE_SUFFIX: '_e2e' },
  });
}
