import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguageChoice } from '@/components/LanguageChoice';
import {
  Button,
  Card,
  Column,
  Illustration,
  Notice,
  Row,
  Screen,
  Scroll,
  Text,
} from '@/components/ui';
import { APP_ICON, type IllustrationName } from '@/constants/illustrations';
import { RADIUS, SPACE } from '@/constants/theme';
import { useServices } from '@/contexts/services';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<ProviderButton />}>
      <View style={styles.language}>
        <LanguageChoice />
      </View>
      <Scroll>
        <Column centered gap="sm" style={styles.brand}>
          <Image source={APP_ICON} accessibilityLabel="" style={styles.icon} />
          <Text role="heading" variant="display">
            Sayfa
          </Text>
          <Text tone="muted" centered>
            {t('signIn.tagline')}
          </Text>
        </Column>
        <Card>
          <Feature illustration="video" text={t('signIn.lessons')} />
          <Feature illustration="wordGame" text={t('signIn.game')} />
          <Feature illustration="dictation" text={t('signIn.dictation')} />
        </Card>
      </Scroll>
    </Screen>
  );
}

function Feature({
  illustration,
  text,
}: {
  illustration: IllustrationName;
  text: string;
}): ReactElement {
  return (
    <Row gap="md">
      <Illustration name={illustration} size={32} />
      <Text fill>{text}</Text>
    </Row>
  );
}

function ProviderButton(): ReactElement {
  const { t } = useTranslation();
  const { signIn, reportError } = useServices();
  const [state, setState] = useState<'ready' | 'busy' | 'failed'>('ready');

  async function start(): Promise<void> {
    setState('busy');
    try {
      await signIn();
      setState('ready');
    } catch (error) {
      reportError(error);
      setState('failed');
    }
  }

  return (
    <>
      {state === 'failed' && <Notice tone="wrong" icon="alert-circle" title={t('signIn.failed')} />}
      <Button
        icon="logo-google"
        label={t('signIn.button')}
        busy={state === 'busy'}
        onPress={start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', paddingTop: SPACE.sm },
  brand: { flexGrow: 1, justifyContent: 'center' },
  icon: { width: 96, height: 96, borderRadius: RADIUS.xl },
});
