import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Field,
  Icon,
  Illustration,
  ListRow,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import type { User } from '@/domain/documents/people';
import { searchFor } from '@/domain/names';

import { recipientName } from './recipient';

// A sheet draws all of its rows, so a large class is reached by searching.
const MOST_LISTED = 30;

type Props = {
  learners: User[];
  userId: string | null;
  error?: string;
  onChange: (userId: string | null) => void;
};

export function RecipientField({ learners, userId, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('motivation.recipient');
  const name = recipientName(userId, learners, t);

  function choose(chosen: string | null): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <Field label={label} error={error}>
      <Button
        variant="secondary"
        icon={userId ? 'person-outline' : 'people-outline'}
        label={name}
        spokenLabel={`${label}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <Sheet title={label} visible={open} onClose={() => setOpen(false)}>
        <Recipients learners={learners} userId={userId} onChange={choose} />
      </Sheet>
    </Field>
  );
}

function Recipients({ learners, userId, onChange }: Omit<Props, 'error'>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = searchFor(search);
  const found = learners.filter(({ displayName }) => matches(displayName));
  const markOf = (id: string | null): ReactElement | false =>
    id === userId && <Icon name="checkmark-circle" tone="accent" size={24} />;
  return (
    <>
      {learners.length > 0 && (
        <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      )}
      <ListRow
        title={t('motivation.wholeClass')}
        leading={<Illustration name="learners" />}
        trailing={markOf(null)}
        onPress={() => onChange(null)}
      />
      {found.slice(0, MOST_LISTED).map(({ id, displayName }) => (
        <ListRow
          key={id}
          title={displayName}
          leading={<Avatar name={displayName} />}
          trailing={markOf(id)}
          onPress={() => onChange(id)}
        />
      ))}
      {found.length > MOST_LISTED && (
        <Text tone="muted" centered>
          {t('motivation.searchForMore')}
        </Text>
      )}
      {found.length === 0 && search !== '' && (
        <Text tone="muted" centered>
          {t('common.noMatches')}
        </Text>
      )}
    </>
  );
}
