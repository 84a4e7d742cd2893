import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';

export interface CardProps {
  title: string;
  /** Changes each minute. */
  now: Date;
  /** The phone's date, as `YYYY-MM-DD`. */
  today: string;
}

/** How many rows a card shows of a list that continues on another screen. */
export const PREVIEW_ROW_COUNT = 3;

type CardSectionProps = PropsWithChildren<{
  title: string;
  linkLabel?: string;
  href: string;
}>;

/** A card under its heading, with a link to the screen that shows more. */
export function CardSection({ title, linkLabel = 'See all', href, children }: CardSectionProps) {
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: linkLabel,
          accessibilityLabel: `${linkLabel}: ${title}`,
          onPress: () => router.navigate(href),
        }}
      />
      {children}
    </>
  );
}

interface EmptyRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  href?: string;
}

export function EmptyRow({ icon, title, subtitle, href }: EmptyRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="neutral" />}
      onPress={href === undefined ? undefined : () => router.push(href)}
    />
  );
}
