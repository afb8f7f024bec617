/** What a browser needs to treat a screen as a page. A phone's navigator sees to both itself. */

export const setPageTitle: (title: string) => () => void = () => () => undefined;

/** Returns what gives the keyboard's focus back to the control that has it now. */
export const holdFocus: () => () => void = () => () => undefined;
