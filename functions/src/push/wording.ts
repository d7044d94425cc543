import type { Language } from '@/domain/documents/people';

const en = {
  motivationTitle: 'A message from your teacher',
  motivationBody: 'Tap to listen.',
  support: 'Sayfa support',
  photo: 'Sent a photo',
};

const tr = {
  motivationTitle: 'Öğretmeninden bir mesaj var',
  motivationBody: 'Dinlemek için dokun.',
  support: 'Sayfa destek',
  photo: 'Bir fotoğraf gönderdi',
};

export const PUSH_WORDING: Record<Language, typeof en> = { en, tr };
