import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SaveButton } from '@/components/form';
import { Column, Header, Screen, Scroll } from '@/components/ui';
import type { DocumentOf } from '@/domain/collections';
import type { ClipCollection, PracticeResult } from '@/domain/documents/practice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { DeleteClipButton } from './DeleteClipButton';
import { type ClipFields, useSaveClip, type WriteClip } from './useSaveClip';

type Props<Input extends FieldValues, Fields> = {
  kind: PracticeResult['kind'];
  saved: DocumentOf<ClipCollection> | null;
  form: UseFormReturn<Input, unknown, Fields>;
  write: WriteClip<Fields>;
  offersDelete?: boolean;
  children: ReactNode;
};

export function ClipEditor<Input extends FieldValues, Fields extends ClipFields>({
  kind,
  saved,
  form,
  write,
  offersDelete,
  children,
}: Props<Input, Fields>): ReactElement {
  const { t } = useTranslation();
  const collection = `${kind}Items` as const;
  const leave = useLeaveGuard(form.formState.isDirty);
  const save = useSaveClip({ collection, saved, write, onDone: leave });
  return (
    <Screen
      header={
        <Header
          title={t(saved ? 'clips.library.edit' : 'clips.library.add')}
          subtitle={t(`${kind}.title`)}
        >
          {saved && offersDelete && (
            <DeleteClipButton collection={collection} clip={saved} onDeleted={leave} />
          )}
        </Header>
      }
      footer={<SaveButton task={save} onPress={form.handleSubmit(save.run)} />}
    >
      <Scroll>
        <Column style={save.busy && styles.locked}>{children}</Column>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
