import { timeAgo } from './time-ago';

test.each([
  ['2027-01-06T12:03:00Z', 'just now'],
  ['2027-01-06T11:59:30Z', 'just now'],
  ['2027-01-06T11:59:00Z', '1 minute ago'],
  ['2027-01-06T09:10:00Z', '2 hours ago'],
  ['2027-01-02T13:00:00Z', '3 days ago'],
  ['2026-10-30T12:00:00Z', '2 months ago'],
])('at noon on 6 January, an item listed at %s is from “%s”', (createdAt, label) => {
  expect(timeAgo(createdAt, new Date('2027-01-06T12:00:00Z'))).toBe(label);
});
