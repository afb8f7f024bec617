import { districtAttribution } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { LegalLinks } from '@/features/auth';
import { Card, EmptyState, Header, Screen, Text } from '@/ui';
import { Section } from './Section';

const credits = {
  'Postcode districts': [districtAttribution],
  'Pictures and lettering': [
    'Illustrations are from Fluent Emoji, © Microsoft Corporation, under the MIT licence.',
    'Icons are Ionicons, under the MIT licence. The typeface is Nunito, under the SIL Open Font License.',
  ],
  Software: [
    'The web app reads iPhone photos with heic-to, under the GNU Lesser General Public License, version 3 (LGPL-3.0). Its source is at github.com/hoppergee/heic-to.',
  ],
};

export function AboutScreen(): ReactElement {
  return (
    <Screen scroll header={<Header title="About" />}>
      <EmptyState
        illustration="kite"
        title="Hand-Me-Down"
        message="Parents across the UK giving away what their children have outgrown. Everything is free."
      />
      <LegalLinks />
      {Object.entries(credits).map(([title, paragraphs]) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="small">
                {paragraph}
              </Text>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
