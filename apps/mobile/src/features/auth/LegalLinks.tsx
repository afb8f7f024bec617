import { endpoints } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openServerPage } from '@/platform/server-pages';
import { space, Text, Touchable } from '@/ui';

const pages = {
  'Terms of use': endpoints.getTerms.path,
  'Privacy notice': endpoints.getPrivacy.path,
};

export function LegalLinks(): ReactElement {
  return (
    <View style={styles.links}>
      {Object.entries(pages).map(([title, path]) => (
        <Touchable key={path} role="link" onPress={() => openServerPage(path)} style={styles.link}>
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
