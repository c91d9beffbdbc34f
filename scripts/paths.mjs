import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const WEB_EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
export const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
