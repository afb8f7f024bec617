import { limits } from '@hand-me-down/contract';

export const answers = [
  {
    question: 'Is everything really free?',
    answer:
      'Yes. Nobody should ask you for money, not even for a courier. If someone does, choose Report in the chat.',
  },
  {
    question: 'Who can see where I live?',
    answer:
      'Other parents see only your postcode district, such as LS6. You choose what else to share in a chat.',
  },
  {
    question: 'How do I hand something over?',
    answer:
      'Choose one of the parents who asked; it needn’t be the first. Agree a time and place in the chat, then tap Mark given, and we’ll tell the others.',
  },
  {
    question: 'What if they don’t turn up?',
    answer:
      'Once the agreed time has passed, choose Didn’t turn up in the chat, and the item is reserved for whoever asked next. If no time was agreed, choose Un-reserve from the chat’s menu.',
  },
  {
    question: 'Why can’t I request any more?',
    answer: `To keep things fair, you can have ${limits.liveRequests} open requests at once. Withdraw one under Open requests in your profile.`,
  },
];
