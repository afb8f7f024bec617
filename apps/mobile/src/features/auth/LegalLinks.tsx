import { endpoints } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWebPage } from '@/platform/links';
import { serverAddress } from '@/platform/server-address';
import { space, Text, Touchable } from '@/ui';

const pages = {
  'Terms of use': endpoints.getTerms.path,
  'Privacy notice': endpoints.getPrivacy.path,
};

export function LegalLinks(): ReactElement {
  return (
    <View style={styles.links}>
      {Object.entries(pages).map(([title, path]) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => void openWebPage(serverAddress + path)}
          style={styles.link}
        >
          <Text variant="label" colour="primary" style={styles.underlined}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: space.md },
  underlined: { textDecorationLine: 'underline' },
});
