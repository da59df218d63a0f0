import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { Logo } from '@/components/common/Logo';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';

const TOPICS: { icon: IconName; title: string; paragraphs: string[] }[] = [
  {
    icon: 'water-outline',
    title: 'How the ratio is worked out',
    paragraphs: [
      'Each paint has a viscosity number. Skimdrop adjusts it for your nozzle, pressure, thinner and room, then finds the drops that bring it to the consistency of skim milk. A smaller nozzle or a lower pressure needs more thinner.',
      'Every result is a starting point, so test it on scrap first. The numbers come from published ratios or are estimates, not lab measurements, and paint varies by color and age.',
    ],
  },
  {
    icon: 'weather-windy',
    title: 'Spray safely',
    paragraphs: [
      'Any spray mist needs ventilation and a particulate respirator, even from water-based paint.',
      'Solvent paints and thinners, IPA included, also need organic vapor cartridges. They are flammable, so keep them away from flames and sparks.',
      "Never spray paint that contains cadmium. The bottle's label comes before anything in this app.",
    ],
  },
  {
    icon: 'lock-outline',
    title: 'Privacy',
    paragraphs: [
      'Skimdrop has no account, ads or tracking, and never uses the network. Location data is removed from the photos you add.',
      "On iPhone and iPad, your recipes and photos are part of the device's own backup. On Android they are not, so use “Back up to a file” to keep a copy.",
    ],
  },
  {
    icon: 'tag-outline',
    title: 'Paint brands',
    paragraphs: [
      'Skimdrop is not affiliated with or endorsed by any paint maker. Brand and product names belong to their owners and only identify the paints.',
    ],
  },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="About and safety" />
      <ScreenScrollView tabIndex={0}>
        <View style={styles.identity}>
          <Logo size={64} />
          <Text variant="title">Skimdrop</Text>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            Airbrush mixes, counted in drops
          </Text>
        </View>
        {TOPICS.map(({ icon, title, paragraphs }) => (
          <Card key={title} style={styles.topic}>
            <View style={styles.topicHeader}>
              <Icon name={icon} size={22} />
              <Text role="heading" weight="semibold" style={styles.topicTitle}>
                {title}
              </Text>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="onSurfaceVariant">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 8 },
  topic: { gap: 8 },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  topicTitle: { flex: 1 },
});
