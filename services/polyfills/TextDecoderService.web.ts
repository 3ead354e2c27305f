/** A browser's own TextDecoder reads all that fontkit asks for. */
export {};
