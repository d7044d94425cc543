import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { FormText } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { videoLinkSchema } from '@/domain/videos/videoLink';
import { useZodForm } from '@/hooks/useZodForm';

const formSchema = z.object({ link: videoLinkSchema });

type Props = { disabled: boolean; onLink: (link: string) => void };

/** Asks for a link in a sheet, which keeps the text so that a refused link can be corrected. */
export function LinkButton({ disabled, onLink }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const problems = t('lessonEditor.problems', { returnObjects: true });
  const { control, handleSubmit } = useZodForm(formSchema, { link: '' }, problems);
  const title = t('lessonEditor.video.useLink');
  const submit = handleSubmit(({ link }) => {
    setAsking(false);
    onLink(link);
  });

  return (
    <>
      <Button
        fill
        variant="secondary"
        icon="link"
        label={title}
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <Sheet title={title} visible={asking} onClose={() => setAsking(false)}>
        <FormText
          control={control}
          name="link"
          label={t('lessonEditor.video.link')}
          hint={t('lessonEditor.video.linkHint')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('lessonEditor.video.checkLink')} onPress={submit} />
      </Sheet>
    </>
  );
}
