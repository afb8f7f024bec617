import type { ParentName } from './parents';

export type Step =
  | { owner: string }
  | { requester: string }
  /** What the owner does. */
  | 'chooses'
  | 'gives';

/** A request and what came of it. The last step of a recent one is still unread. */
export interface Story {
  title: string;
  requester: ParentName;
  hoursAgo: number;
  note: string;
  steps: Step[];
}

/** Earliest first. */
export const stories: Story[] = [
  {
    title: 'Children’s atlas',
    requester: 'Grace',
    hoursAgo: 18 * 24,
    note: 'My eldest is mad about flags and maps. Could we have this?',
    steps: [
      'chooses',
      { owner: 'Of course. We’re at the library on Thursday morning, if that suits?' },
      { requester: 'Perfect, see you there.' },
      'gives',
    ],
  },
  {
    title: 'Knights’ castle',
    requester: 'Priya',
    hoursAgo: 15 * 24,
    note: 'This would make a small knight very happy.',
    steps: [
      'chooses',
      { owner: 'It’s yours! I can bring it to the school gate.' },
      'gives',
      { requester: 'Thank you so much. It has been under siege ever since.' },
    ],
  },
  {
    title: 'Blue party dress, age 5',
    requester: 'Sam',
    hoursAgo: 22,
    note: 'Hello! My daughter would love this. We’re just round the corner.',
    steps: [
      'chooses',
      { owner: 'It’s yours. Is Saturday any good?' },
      { requester: 'Saturday’s great. About half past ten, by the playground?' },
      { owner: 'See you then 😊' },
    ],
  },
  {
    title: 'Cot with adjustable base',
    requester: 'Sam',
    hoursAgo: 20,
    note: 'Number three is due in the spring. Would it fit in a hatchback?',
    steps: [{ owner: 'Congratulations! Yes, with the back seats down.' }],
  },
  {
    title: 'Wooden train set',
    requester: 'Priya',
    hoursAgo: 5,
    note: 'Is this still going? We could collect any day after school.',
    steps: [
      'chooses',
      { owner: 'It is, and I’ve put it by for you. Would tomorrow at four work?' },
    ],
  },
  {
    title: 'Blue scooter',
    requester: 'Aisha',
    hoursAgo: 1.5,
    note: 'This would transform our walk to nursery. Happy to collect whenever suits.',
    steps: [
      { owner: 'Hi Aisha! How tall is your little one?' },
      { requester: 'Just over a metre. Does the handlebar go low enough?' },
    ],
  },
  {
    title: 'Blue scooter',
    requester: 'Tom',
    hoursAgo: 0.5,
    note: 'Our twins have one scooter between them, and it is not going well.',
    steps: [],
  },
];

export const likes: Partial<Record<ParentName, string[]>> = {
  Priya: ['Knights’ castle', 'Yellow wellies, size 7', '16-inch bike', 'Large teddy bear'],
  Sam: ['Children’s atlas', 'Larkwell pram with rain cover', 'Wooden high chair', 'Blue scooter'],
};
