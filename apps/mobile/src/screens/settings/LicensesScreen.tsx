import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { useSheets } from '../../state/app-context.ts';
import { CardSegment } from '../../ui/CardSegment.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { Page } from '../../ui/Page.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACE } from '../../ui/tokens.ts';

function LicenseSheet({ name, license, text }: (typeof licenses)[number]): ReactNode {
  return (
    <Sheet title={license}>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="caption" color="textSecondary" selectable>
        {text}
      </Text>
    </Sheet>
  );
}

export function LicensesScreen(): ReactNode {
  const { showSheet } = useSheets();
  return (
    <Page kind="detail" title="Licences">
      <FlashList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
            <LinkRow
              title={item.name}
              subtitle={item.license}
              onPress={() => showSheet(<LicenseSheet {...item} />)}
            />
          </CardSegment>
        )}
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.lg, paddingTop: SPACE.sm } });
