export const isHandheld: boolean = window.matchMedia('(pointer: coarse)').matches;
