export const SAVE_ERROR_MESSAGE = "Couldn't save — try again";
