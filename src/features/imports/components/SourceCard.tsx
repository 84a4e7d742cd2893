import type { PropsWithChildren } from 'react';
import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';

type SourceCardProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  summary: string;
  action: TextButtonProps;
}>;

/** Names the file or text under review. `children` are further rows. */
export function SourceCard({ icon, title, summary, action, children }: SourceCardProps) {
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={summary}
        leading={<IconTile icon={icon} tone="success" />}
        actions={<TextButton {...action} />}
      />
      {children}
    </ListCard>
  );
}
