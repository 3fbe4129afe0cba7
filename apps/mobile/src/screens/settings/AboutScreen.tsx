import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { ContourArt } from '../../ui/ContourArt.tsx';
import { IconDisc } from '../../ui/IconDisc.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Page, PageScrollView } from '../../ui/Page.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { useColors } from '../../ui/theme.ts';
import { SPACE } from '../../ui/tokens.ts';

const CREDITS = [
  { title: 'Natural Earth', subtitle: 'Country outlines' },
  { title: 'MapLibre', subtitle: 'Map drawing' },
  { title: 'GeographicLib and Proj4js', subtitle: 'Areas and coordinate systems' },
  { title: 'EPSG Dataset, by IOGP', subtitle: 'Definitions of coordinate systems' },
  { title: 'Inter and Lucide', subtitle: 'Typeface and icons' },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { appVersion } = useServices();
  const colors = useColors();
  return (
    <Page kind="detail" title="About">
      <PageScrollView>
        <View style={styles.art}>
          <ContourArt color={colors.textSecondary} />
          <IconDisc icon={MapPin} size={44} color="onAccent" background="accent" />
        </View>
        <View style={styles.texts}>
          <Text variant="title" isCentered>
            Offline Mapper
          </Text>
          <Text color="textSecondary" isCentered>
            {`Version ${appVersion}\nNo account or connection needed.`}
          </Text>
        </View>
        <Labeled label="Made with">
          <RowGroup>
            {CREDITS.map((credit) => (
              <ListRow key={credit.title} {...credit} />
            ))}
            <LinkRow title="Open-source licences" onPress={() => navigation.navigate('Licenses')} />
          </RowGroup>
        </Labeled>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  art: { height: 170, alignItems: 'center', justifyContent: 'center' },
  texts: { gap: SPACE.xs },
});
