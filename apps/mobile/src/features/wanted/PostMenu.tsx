import type { WantedPost } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { api, failureMessage } from '@/core';
import { ReportMenu } from '@/features/reports';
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

function AuthorMenu({ post }: { post: WantedPost }): ReactElement {
  const deletion: MenuAction = {
    label: 'Delete',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => void deletePost(post),
  };
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="More options"
      onPress={() => showMenu({ title: post.title, actions: [deletion] })}
    />
  );
}

export function PostMenu({ post }: { post: WantedPost }): ReactElement {
  const { id, title, author } = post;
  const share = (): void =>
    void shareLink({
      text: `Wanted: ${title}. Have you one to spare?`,
      path: `/share/wanted/${id}`,
    });
  return (
    <View style={styles.row}>
      {post.status === 'open' && <IconButton icon="share-outline" label="Share" onPress={share} />}
      {post.is_mine ? (
        <AuthorMenu post={post} />
      ) : (
        <ReportMenu
          title={title}
          reportable={[{ kind: 'wanted', id, name: 'this post' }]}
          parent={author}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
