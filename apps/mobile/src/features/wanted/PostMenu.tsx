import type { WantedPost } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, failureMessage } from '@/core';
import { blockAction } from '@/features/blocks';
import { ReportSheet } from '@/features/reports';
import { shareLink } from '@/features/sharing';
import { confirm, goBack, IconButton, showMenu, toast, toastError, type MenuAction } from '@/ui';
import { refreshPosts } from './queries';

async function deletePost({ id, title }: WantedPost): Promise<void> {
  const confirmed = await confirm({
    title: 'Delete this post?',
    message: `“${title}” will come down, and we’ll stop looking out for it.`,
    confirmLabel: 'Delete post',
    destructive: true,
  });
  if (!confirmed) return;
  try {
    await api.deleteWanted({ params: { id } });
  } catch (failure) {
    toastError(failureMessage(failure));
    return;
  }
  goBack();
  void refreshPosts();
  toast('Post deleted');
}

export function PostMenu({ post }: { post: WantedPost }): ReactElement {
  const { id, title, author } = post;
  const [reporting, setReporting] = useState(false);
  const parent = author.id ? { ...author, id: author.id } : undefined;
  const actions: MenuAction[] = post.is_mine
    ? [
        {
          label: 'Delete',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => void deletePost(post),
        },
      ]
    : [
        { label: 'Report this post', icon: 'flag-outline', onPress: () => setReporting(true) },
        ...(parent ? [blockAction(parent, goBack)] : []),
      ];
  const share = (): void =>
    void shareLink({
      text: `Wanted: ${title}. Have you one to spare?`,
      path: `/share/wanted/${id}`,
    });
  return (
    <View style={styles.row}>
      {post.status === 'open' && <IconButton icon="share-outline" label="Share" onPress={share} />}
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => showMenu({ title, actions })}
      />
      <ReportSheet
        subject={{ kind: 'wanted', id }}
        name="this post"
        parent={parent}
        onBlocked={goBack}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
