// A yes-or-no question over the whole app: `if (await confirm({ … }))`.
import * as AlertDialog from '@rn-primitives/alert-dialog';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { useI18n } from '@/src/i18n/i18n';
import { Button } from './button';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<(Question & { resolve: (agreed: boolean) => void }) | null>(() => null);

function answer(agreed: boolean): void {
  useQuestion.getState()?.resolve(agreed);
  useQuestion.setState(null, true);
}

/** Close any open sheet first: a sheet covers the dialog. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ ...question, resolve }, true));
}

export function ConfirmDialog(): ReactElement | null {
  const { t } = useI18n();
  const question = useQuestion();
  if (!question) return null;
  return (
    <View className="pointer-events-auto absolute inset-0 items-center justify-center bg-black/50 p-6">
      <AlertDialog.Root open onOpenChange={() => answer(false)} style={{ width: '100%', maxWidth: 380 }}>
        <AlertDialog.Content>
          <View className="gap-2 rounded-3xl bg-card p-5">
            <AlertDialog.Title asChild>
              <Text variant="heading">{question.title}</Text>
            </AlertDialog.Title>
            <AlertDialog.Description asChild>
              <Text tone="muted" className="pb-3">
                {question.message}
              </Text>
            </AlertDialog.Description>
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? 'emergency' : 'primary'}
              onPress={() => answer(true)}
            />
            <AlertDialog.Cancel asChild>
              <Button label={question.cancelLabel ?? t('common.cancel')} variant="outline" />
            </AlertDialog.Cancel>
          </View>
        </AlertDialog.Content>
      </AlertDialog.Root>
    </View>
  );
}
