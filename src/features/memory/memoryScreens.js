export const MEMORY_SCREENS = {};
