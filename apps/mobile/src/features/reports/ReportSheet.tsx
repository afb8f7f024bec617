import { endpoints, validate, type Body, type ReportSubject } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { api, failureMessage } from '@/core';
import { offerBlock, type Blockable } from '@/features/blocks';
import { newId } from '@/platform/ids';
import { Button, Notice, RadioList, Sheet, Text, TextField, toast } from '@/ui';
import { OTHER_REASON, reasonsFor } from './reasons';

interface Props {
  subject: ReportSubject;
  /** The item's title or the parent's name. */
  name: string;
  /** Whose it is. They are offered for blocking once the report has gone. */
  parent?: Blockable;
  onBlocked?: () => void;
  visible: boolean;
  onClose: () => void;
}

interface Draft {
  /** Kept across attempts, so that a report whose answer was lost is filed once. */
  id: string;
  reason?: string;
  details: string;
}

const SENT = 'Thank you. A moderator will take a look.';

const blankDraft = (): Draft => ({ id: newId(), details: '' });

export function ReportSheet(props: Props): ReactElement {
  const { subject, name, parent, onBlocked, visible, onClose } = props;
  const [draft, setDraft] = useState(blankDraft);
  const [problem, setProblem] = useState<string>();
  const send = useMutation({
    mutationFn: (body: Body<'sendReport'>) => api.sendReport({ body }),
    onError: (failure) => setProblem(failureMessage(failure)),
    onSuccess: () => {
      setDraft(blankDraft());
      onClose();
      if (parent) offerBlock(parent, SENT, onBlocked);
      else toast(SENT);
    },
  });
  const needsDetails = draft.reason === OTHER_REASON;

  function edit(change: Partial<Draft>): void {
    setDraft({ ...draft, ...change });
    setProblem(undefined);
  }

  function submit(): void {
    const { id, reason, details } = draft;
    const body = { id, subject, reason: `${reason ?? ''}\n${details}` };
    const checked = validate(endpoints.sendReport.body, body);
    if (!reason) setProblem('Choose a reason');
    else if (needsDetails && !details.trim()) setProblem('Tell us what happened');
    else if (checked.ok) send.mutate(checked.value);
    else setProblem(checked.message);
  }

  const footer = (
    <>
      {problem && <Notice tone="error" message={problem} />}
      <Button label="Send report" busy={send.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet visible={visible} title={`Report ${name}`} onClose={onClose} footer={footer}>
      <Text colour="muted">
        {subject.kind === 'conversation' && 'Moderators will see this chat. '}
        The other parent won’t be told who reported it. If someone is in danger, call 999.
      </Text>
      <RadioList
        label="Reason"
        options={reasonsFor[subject.kind].map((value) => ({ value, label: value }))}
        value={draft.reason}
        onChange={(reason) => edit({ reason })}
      />
      <TextField
        label={needsDetails ? 'What happened?' : 'What happened? (optional)'}
        multiline
        value={draft.details}
        onChangeText={(details) => edit({ details })}
      />
    </Sheet>
  );
}
