export { tapControl, TOUCH_POINT } from './controls';
