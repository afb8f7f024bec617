/** A phone or tablet: it has a camera to hand, and a finger in place of a mouse. */
export const isHandheld: boolean = true;
