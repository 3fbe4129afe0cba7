import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

/** The column beside the map. Its content scrolls, and `footer` stays in view. */
export function Panel({
  children,
  footer,
}: {
  children?: ReactNode;
  footer?: ReactNode;
}): ReactNode {
  return (
    <div className="panel">
      <header className="brand">
        <img src="icon.png" alt="" />
        <h1>Map Packager</h1>
        <span className="caption">for Offline Mapper</span>
      </header>
      <div className="panel-content">{children}</div>
      {footer && <footer className="panel-footer">{footer}</footer>}
    </div>
  );
}

interface PanelMessageProps {
  icon: LucideIcon;
  tone: 'accent' | 'neutral' | 'danger';
  title: string;
  children: ReactNode;
}

/** Fills a panel that has one thing to say. */
export function PanelMessage({ icon: Icon, tone, title, children }: PanelMessageProps): ReactNode {
  return (
    <div className="message">
      <div className={`emblem ${tone}`}>
        <Icon size={30} />
      </div>
      <h2 className="title">{title}</h2>
      <div className="secondary">{children}</div>
    </div>
  );
}
