export { addToCalendar } from './add-to-calendar';
export { tomorrowMorning, timeLabel } from './uk-days';
export { UkTimePicker } from './UkTimePicker';
