import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../services/context.ts';
import { Explanation } from '../../ui/Explanation.tsx';
import { Labeled } from '../../ui/Labeled.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Page, PageScrollView } from '../../ui/Page.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { useIsScreenLow } from '../../ui/use-is-screen-low.ts';

const CREDITS = [
  { title: 'Natural Earth', subtitle: 'Country outlines' },
  { title: 'MapLibre', subtitle: 'Map drawing' },
  { title: 'GeographicLib and Proj4js', subtitle: 'Areas and coordinate systems' },
  { title: 'EPSG Dataset, by IOGP', subtitle: 'Definitions of coordinate systems' },
  { title: 'Inter and Lucide', subtitle: 'Typeface and icons' },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { appVersion } = useServices();
  const isScreenLow = useIsScreenLow();
  return (
    <Page kind="detail" title="About">
      <PageScrollView>
        <View style={!isScreenLow && styles.introduction}>
          <Explanation
            icon={MapPin}
            title="Offline Mapper"
            message={`Version ${appVersion}\nNo account or connection needed.`}
          />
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

// The picture takes the height that the texts leave.
const styles = StyleSheet.create({ introduction: { minHeight: 254 } });
