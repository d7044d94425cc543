import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/services';
import { useTask } from '@/hooks/useTask';
import { pickPicture } from '@/services/pickers';

import { Picture } from '../Picture';
import { Button, Field, IconButton, Row } from '../ui';
import type { FormFieldProps } from './fieldProps';

export function FormPicture<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { field, fieldState } = useController({ control, name });
  const choose = useTask(() => pickPicture(files), {
    onDone: (file) => file && field.onChange(file),
  });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row>
        <Picture source={field.value} label={label} style={styles.preview} />
        <Button
          fill
          variant="secondary"
          icon="image-outline"
          label={t(field.value ? 'common.media.changePicture' : 'common.media.choosePicture')}
          busy={choose.busy}
          onPress={choose.run}
        />
        {field.value && (
          <IconButton
            icon="trash-outline"
            label={`${t('common.remove')}: ${label}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { width: 92, height: 52 } });
