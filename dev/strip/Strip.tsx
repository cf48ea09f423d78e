import type { ReactNode } from 'react';

interface Props {
  summary: string;
  children: ReactNode;
}

/** A slim line above the app that opens to say more. */
export default function Strip({ summary, children }: Props) {
  return (
    <details className="strip">
      <summary>{summary}</summary>
      <div tabIndex={0}>{children}</div>
    </details>
  );
}
