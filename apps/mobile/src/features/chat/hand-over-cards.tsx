import type { ReactElement } from 'react';
import { AgreedCard, CollectedCard, ProposalCard, type Arrangement } from '@/features/pickups';
import { ThanksPrompt } from '@/features/thanks';
import type { ChatRow } from './rows';

interface CardRow {
  type: 'card';
  id: string;
  card: ReactElement;
}

/** An agreed time sits where it was agreed. Whatever awaits an answer comes last, by the thumb. */
export function withCards(messages: ChatRow[], arrangement: Arrangement): (ChatRow | CardRow)[] {
  const { conversation, agreed, proposed, isDue, can_thank, thanks } = arrangement;
  const rows: (ChatRow | CardRow)[] = [...messages];
  const add = (id: string, card: ReactElement, index = rows.length): void =>
    void rows.splice(index, 0, { type: 'card', id, card });

  const agreedAt = messages.findLastIndex(({ kind }) => kind === 'pickup_agreed');
  if (agreed && !isDue && agreedAt >= 0) {
    add('agreed', <AgreedCard arrangement={arrangement} pickup={agreed} />, agreedAt + 1);
  }
  if (proposed) add('proposed', <ProposalCard arrangement={arrangement} pickup={proposed} />);
  else if (agreed && isDue && conversation.role === 'owner') {
    add('collected', <CollectedCard arrangement={arrangement} pickup={agreed} />);
  }
  if (can_thank || thanks) {
    add(
      'thanks',
      <ThanksPrompt
        requestId={conversation.request.id}
        giverName={conversation.other.display_name}
        canThank={can_thank}
        thanks={thanks}
      />,
    );
  }
  return rows;
}
