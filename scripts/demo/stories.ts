import type { ParentName } from './parents';

export type Day = 'yesterday' | 'tomorrow' | 'Saturday';

export type Step =
  | { owner: string }
  | { requester: string }
  /** The owner sends one of the illustrations. */
  | { photo: string }
  | { proposes: 'owner' | 'requester'; day: Day; time: string }
  /** The other parent agrees to the time just proposed. */
  | { accepts: 'owner' | 'requester' }
  | { thanks: string }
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
      { thanks: 'So kind, and such an easy pickup. It hasn’t left his bedside since.' },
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
    title: 'Toy drum',
    requester: 'Marta',
    hoursAgo: 3 * 24 + 1,
    note: 'If this is still going, we’d be glad of it.',
    steps: [],
  },
  {
    title: 'Toy drum',
    requester: 'Hannah',
    hoursAgo: 3 * 24,
    note: 'It can’t be louder than the saucepans. Could we have it?',
    steps: [
      'chooses',
      { proposes: 'requester', day: 'yesterday', time: '15:30' },
      { accepts: 'owner' },
      { owner: 'Lovely. I’ll be outside the library.' },
    ],
  },
  {
    title: 'Magic wand and crown',
    requester: 'Sam',
    hoursAgo: 23,
    note: 'Could we have this? We have a fairy with no equipment.',
    steps: ['chooses', { owner: 'Of course. I’ll put it by for you.' }],
  },
  {
    title: 'Blue party dress, age 5',
    requester: 'Sam',
    hoursAgo: 22,
    note: 'Hello! My daughter would love this. We’re just round the corner.',
    steps: [
      'chooses',
      { owner: 'It’s yours. Is Saturday any good?' },
      { requester: 'Saturday’s great. By the playground?' },
      { proposes: 'requester', day: 'Saturday', time: '10:30' },
      { accepts: 'owner' },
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
      { owner: 'It is, and I’ve put it by for you. Would after school work?' },
      { proposes: 'owner', day: 'tomorrow', time: '16:00' },
    ],
  },
  {
    title: 'Blue scooter',
    requester: 'Aisha',
    hoursAgo: 1.5,
    note: 'This would transform our walk to nursery. Happy to collect whenever suits.',
    steps: [
      { photo: 'kick-scooter' },
      { owner: 'Hi Aisha! Here it is today. How tall is your little one?' },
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
