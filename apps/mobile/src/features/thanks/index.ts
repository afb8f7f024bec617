export { ThanksNote } from './ThanksNote';
export { ThanksPrompt } from './ThanksPrompt';
