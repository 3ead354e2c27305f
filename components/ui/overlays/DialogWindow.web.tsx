/** A browser's modals stack safely, and keep the keyboard's focus inside. */
export { ModalWindow as DialogWindow } from './ModalWindow';
