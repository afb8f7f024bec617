import type { ReactElement } from 'react';
import { LegalLinks } from '@/features/auth';
import { Card, EmptyState, Header, Screen, Text } from '@/ui';
import { Section } from './Section';

const credits = {
  'Postcode districts': [
    'Contains Ordnance Survey data © Crown copyright and database right 2025. Contains Royal Mail data © Royal Mail copyright and database right 2025. Contains National Statistics data © Crown copyright and database right 2025. Licensed under the Open Government Licence v3.0.',
    'Northern Ireland locations and place names adapted from GeoNames, CC BY 4.0. Post towns from Wikipedia’s list of UK postcode districts, CC BY-SA.',
  ],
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
