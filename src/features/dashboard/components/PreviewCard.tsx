import type { ReactElement } from 'react';
import { ListCard } from '@/components/ui/Card';
import { formatNumber } from '@/utils/text';
import { CardSection, PREVIEW_ROW_COUNT } from './CardSection';

interface PreviewCardProps<Item> {
  title: string;
  /** The screen that shows the whole list. */
  href: string;
  items: Item[];
  /** The row must have a `key`. */
  renderRow: (item: Item) => ReactElement;
  emptyRow: ReactElement;
}

/** The first rows of a list. The link states the list's length when rows are left out. */
export function PreviewCard<Item>(props: PreviewCardProps<Item>) {
  const { title, href, items, renderRow, emptyRow } = props;
  const linkLabel =
    items.length > PREVIEW_ROW_COUNT ? `See all ${formatNumber(items.length)}` : undefined;
  return (
    <CardSection title={title} linkLabel={linkLabel} href={href}>
      <ListCard>
        {items.length === 0 ? emptyRow : items.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
      </ListCard>
    </CardSection>
  );
}
