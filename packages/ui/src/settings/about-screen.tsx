import { DATA_CREDITS } from '@milestones/atlas/credits';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { EmptyState } from '../components/empty-state';
import { Row } from '../components/row';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Stack } from '../components/stack';
import { useAction } from '../state/action';
import { useColors } from '../theme/theme';

const ARTWORK = [
  { title: 'Source Serif, by Adobe', detail: 'Typeface · SIL Open Font License' },
  { title: 'Lucide', detail: 'Icons · ISC License' },
  { title: 'country-flag-icons', detail: 'Flags · MIT License' },
];

export function AboutScreen(): ReactElement {
  const colors = useColors();
  const visit = useAction((url: string) => Linking.openURL(url));
  return (
    <Screen title="About">
      <Stack>
        <EmptyState
          title="Milestones"
          message="Your history is yours. It stays on this device unless you sign in or export it, and every border and place name is looked up offline."
        />
      </Stack>
      <Section title="Data credits">
        {DATA_CREDITS.map(({ use, source, licence, url }) => (
          <Row
            key={use}
            title={source}
            detail={`${use} · ${licence}`}
            {...(url && {
              role: 'link',
              trailing: <ArrowUpRight size={18} color={colors.accent} />,
              onPress: () => visit.run(url),
            })}
          />
        ))}
      </Section>
      <Section title="Artwork">
        {ARTWORK.map((credit) => (
          <Row key={credit.title} {...credit} />
        ))}
      </Section>
    </Screen>
  );
}
