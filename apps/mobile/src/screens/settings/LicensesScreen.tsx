import type { ReactNode } from 'react';
import licenses from '../../../assets/licenses.json';
import { useSheets } from '../../state/app-context.ts';
import { Card } from '../../ui/Card.tsx';
import { CardList } from '../../ui/CardList.tsx';
import { LinkRow } from '../../ui/LinkRow.tsx';
import { Page } from '../../ui/Page.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';

const ENTRIES = licenses.map((entry) => ({ ...entry, id: entry.name }));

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
      <CardList
        items={ENTRIES}
        renderItem={(entry) => (
          <Card>
            <LinkRow
              title={entry.name}
              subtitle={entry.license}
              onPress={() => showSheet(<LicenseSheet {...entry} />)}
            />
          </Card>
        )}
      />
    </Page>
  );
}
