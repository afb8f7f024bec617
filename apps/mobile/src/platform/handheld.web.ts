export const isHandheld = window.matchMedia('(pointer: coarse)').matches;
