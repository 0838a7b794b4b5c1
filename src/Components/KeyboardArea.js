export { KeyboardArea } from './controls/keyboard';
