import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const PYTHON_ENVIRONMENT = { ...process.env, PYTHONPATH: path.join(PROJECT_ROOT, 'server') };

export function findPython(): string {
  const pythonPath = path.join(PROJECT_ROOT, 'server/.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new Error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && " +
        'server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt',
    );
  }
  return pythonPath;
}
