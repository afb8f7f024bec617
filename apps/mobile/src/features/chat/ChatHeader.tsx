import type { Conversation } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { avatarUrl } from '@/core';
import { ReportSheet } from '@/features/reports';
import { handOverState, MarkGivenSheet, RequestCard, useRequestActions } from '@/features/requests';
import { Avatar, Button, Header, IconButton, showMenu, space, type MenuAction } from '@/ui';
import { useCramped } from './use-cramped';

/** The other parent, the item, and the hand-over's next step. */
export function ChatHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, item, other, request, role } = conversation;
  const name = other.display_name;
  const [sheet, setSheet] = useState<'given' | 'report' | null>(null);
  const close = (): void => setSheet(null);
  const actions = useRequestActions(request.id, handOverState(conversation), name);
  const cramped = useCramped();
  const viewable = item.status !== 'deleted' && item.status !== 'hidden';

  const markGiven = actions.unreserve && { label: 'Mark given', onPress: () => setSheet('given') };
  const next = conversation.read_only ? undefined : (actions.choose ?? actions.reopen ?? markGiven);

  const allRequests: MenuAction = {
    label: 'See everyone who asked',
    icon: 'people-outline',
    onPress: () => router.push(`/item/${item.id}/requests`),
  };
  const report: MenuAction = {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => setSheet('report'),
  };
  const menu = [
    role === 'owner' && viewable ? allRequests : undefined,
    actions.unreserve,
    actions.decline,
    actions.withdraw,
    report,
  ].filter((action) => action !== undefined);

  return (
    <>
      <Header
        title={name}
        picture={<Avatar name={name} uri={avatarUrl(other)} size={40} />}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label="More"
            onPress={() => showMenu({ title: name, actions: menu })}
          />
        }
      />
      <View style={[styles.card, cramped && styles.hidden]}>
        <RequestCard
          conversation={conversation}
          onPress={viewable ? () => router.push(`/item/${item.id}`) : undefined}
        >
          {next && <Button {...next} icon={undefined} compact />}
        </RequestCard>
      </View>
      <MarkGivenSheet item={item} visible={sheet === 'given'} onClose={close} />
      <ReportSheet
        subject={{ kind: 'conversation', id }}
        name={name}
        visible={sheet === 'report'}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  hidden: { display: 'none' },
});
