import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
// The server settings of the running npm run dev, whose ports can vary.
export const DEV_ENVIRONMENT_PATH = path.join(ROOT_DIRECTORY, '.data/environment.json');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
