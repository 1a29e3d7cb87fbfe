// The parts that the console's pages are laid out with.
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { LoadMore } from '@/components/load-more';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import type { List } from '../hooks/use-server';
import { useTexts } from '../i18n/texts';

interface PageProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, action, children }: PageProps): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="w-full max-w-6xl grow gap-4 p-6">
      <View className="flex-row items-start gap-4">
        <View className="flex-1 gap-1">
          <Text variant="title" headingLevel={1}>
            {title}
          </Text>
          {hint !== undefined && <Text tone="muted">{hint}</Text>}
        </View>
        {action}
      </View>
      {children}
    </ScrollView>
  );
}

/** Sets its `Column`s side by side, or one under the other in a narrow window. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-start gap-x-6 gap-y-4">{children}</View>;
}

export function Column({ children }: { children: ReactNode }): ReactElement {
  return <View className="shrink grow basis-80 gap-3">{children}</View>;
}

export function Fact({ label, children }: { label: string; children: ReactElement | string | number }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-3">
      <Text variant="small" tone="muted" className="w-36">
        {label}
      </Text>
      <View className="flex-1">
        {typeof children === 'object' ? children : <Text variant="small">{children}</Text>}
      </View>
    </View>
  );
}

interface ItemsProps<Item> {
  list: List<Item>;
  /** The title of a page-wide empty state. Without it, an empty list is one line. */
  empty?: string;
  children: (item: Item) => ReactNode;
}

export function Items<Item extends { id: string | number } | { code: string }>({
  list,
  empty,
  children,
}: ItemsProps<Item>): ReactElement {
  const t = useTexts();
  const nothing = empty ? (
    <EmptyState icon={CircleCheck} title={empty} />
  ) : (
    <Text variant="small" tone="muted">
      {t('none')}
    </Text>
  );
  return (
    <QueryState query={list}>
      {(items) => {
        // A queue can shift between two pages, which then overlap.
        const byKey = new Map(items.map((item) => ['id' in item ? item.id : item.code, item]));
        return (
          <>
            {items.length === 0 && nothing}
            {[...byKey].map(([key, item]) => (
              <Fragment key={key}>{children(item)}</Fragment>
            ))}
            <LoadMore query={list} />
          </>
        );
      }}
    </QueryState>
  );
}

export function ListCard<Item extends { id: string | number }>({
  title,
  ...items
}: ItemsProps<Item> & { title: string }): ReactElement {
  return (
    <Card title={title}>
      <Items {...items} />
    </Card>
  );
}
