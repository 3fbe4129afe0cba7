import type { ReactNode } from 'react';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { Page } from '../../ui/Page.tsx';

interface ImportPageProps {
  /** What Android's back button does. */
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function ImportPage({ onBack, footer, children }: ImportPageProps): ReactNode {
  useBackButton(onBack);
  return (
    <Page kind="form" title="Import data" footer={footer}>
      {children}
    </Page>
  );
}
