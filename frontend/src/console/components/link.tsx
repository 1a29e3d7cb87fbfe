// Links between the console's pages. They are real anchors, so they also open in a new tab.
import type { Person } from '@carpool/domain/contracts/user-contract';
import { CommonActions, useLinkProps } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Text } from '@/components/text';
import { cx } from '@/src/utils/class-names';
import { namePerson, useTexts } from '../i18n/texts';
import type { PageName } from '../routes';

interface Target {
  page: PageName;
  id?: string;
}

interface LinkProps extends Target {
  current?: boolean;
  className?: string;
  children: ReactNode;
}

export function Link({ page, id, current, className, children }: LinkProps): ReactElement {
  const params = id ? { id } : undefined;
  const { onPress, ...anchor } = useLinkProps<Record<string, object | undefined>>({
    screen: page,
    params,
    action: CommonActions.navigate(page, params),
  });
  return (
    <Pressable
      {...anchor}
      aria-current={current ? 'page' : undefined}
      className={cx('active:opacity-70', className)}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

export function TextLink({ label, ...target }: Target & { label: string }): ReactElement {
  return (
    <Link {...target} className="min-h-6 max-w-full shrink justify-center self-start">
      <Text variant="label" tone="green" className="underline">
        {label}
      </Text>
    </Link>
  );
}

export function PersonLink({ person }: { person: Person }): ReactElement {
  return <TextLink page="User" id={person.id} label={namePerson(person, useTexts())} />;
}
