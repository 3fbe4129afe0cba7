import type { ReactNode } from 'react';
import { useBackButton } from '../../hooks/use-back-button.ts';
import { Page } from '../../ui/Page.tsx';

interface ImportPageProps {
  title?: string;
  /** What Android's back button does. */
  onBack: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function ImportPage({
  title = 'Import data',
  onBack,
  footer,
  children,
}: ImportPageProps): ReactNode {
  useBackButton(onBack);
  return (
    <Page kind="form" title={title} footer={footer}>
      {children}
    </Page>
  );
}
