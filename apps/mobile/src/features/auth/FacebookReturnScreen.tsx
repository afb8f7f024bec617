import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, space, Spinner, Text } from '@/ui';
import { finishFacebookSignIn } from './facebook-sign-in';
import { leaveForStart } from './leave-for-start';

/** Where the browser comes back to, on the web and on Android. */
export function FacebookReturnScreen(): ReactElement {
  const { state, ticket, problem } = useLocalSearchParams();
  useEffect(() => {
    void finishFacebookSignIn({ state, ticket, problem }).then(leaveForStart);
  }, [state, ticket, problem]);

  return (
    <Screen>
      <View style={styles.waiting}>
        <Spinner />
        <Text colour="muted">Signing you in…</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
