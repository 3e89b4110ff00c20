import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');
export const BACKOFFICE_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'backoffice');
export const FANARI_EXECUTABLE = path.join(ROOT_DIRECTORY, 'server/.venv/bin/fanari');
export const PYTHON_EXECUTABLE = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
