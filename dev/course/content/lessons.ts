import type { Lesson } from '@/domain/documents/videos';

/** A Fluent Emoji, a sentence with its key words between asterisks, and its Turkish. */
export type Example = [emoji: string, english: string, turkish: string];

export type SampleLesson = Pick<Lesson, 'id' | 'title' | 'topic'> & {
  cover: { emoji: string; colour: string };
  rule: { english: string; turkish: string };
  examples: Example[];
};

export const LESSONS: SampleLesson[] = [
  {
    id: 'greetings',
    title: 'Greetings',
    topic: 'vocabulary',
    cover: { emoji: 'waving-hand', colour: '#DAD2F6' },
    rule: {
      english:
        'You can say "hello" at any time. Say "good night" only when you leave or go to bed.',
      turkish:
        '“Hello” günün her saatinde söylenir. “Good night” ise yalnızca ayrılırken ya da yatarken kullanılır.',
    },
    examples: [
      ['sun-with-face', '*Good morning!* How are you?', 'Günaydın! Nasılsın?'],
      ['smiling-face-with-smiling-eyes', 'I am fine, *thank you*.', 'İyiyim, teşekkür ederim.'],
      ['handshake', '*Nice to meet* you.', 'Tanıştığımıza memnun oldum.'],
      ['crescent-moon', '*Good night.* See you tomorrow.', 'İyi geceler. Yarın görüşürüz.'],
    ],
  },
  {
    id: 'am-is-are',
    title: 'Am, is, are',
    topic: 'grammar',
    cover: { emoji: 'graduation-cap', colour: '#FBE7A8' },
    rule: {
      english: 'Say "am" with I. Say "is" with he, she and it. Say "are" with you, we and they.',
      turkish: '“I” ile “am”; “he, she, it” ile “is”; “you, we, they” ile “are” kullanılır.',
    },
    examples: [
      ['man-student', 'I *am* a student.', 'Ben öğrenciyim.'],
      ['woman-health-worker', 'She *is* a doctor.', 'O doktor.'],
      ['house-with-garden', 'They *are* at home.', 'Onlar evde.'],
      ['yawning-face', '*Are* you tired?', 'Yorgun musun?'],
    ],
  },
  {
    id: 'my-family',
    title: 'My family',
    topic: 'vocabulary',
    cover: { emoji: 'old-woman', colour: '#F8D3DC' },
    rule: {
      english:
        'Your mother and father are your parents. Use "his" for a man and "her" for a woman.',
      turkish:
        'Anne ve babaya birlikte “parents” denir. “Onun” derken erkekler için “his”, kadınlar için “her” kullanılır.',
    },
    examples: [
      ['woman', 'This is my *mother*.', 'Bu benim annem.'],
      ['man-cook', 'Her *father* is a cook.', 'Onun babası aşçı.'],
      ['girl', 'His *sister* is seven years old.', 'Onun kız kardeşi yedi yaşında.'],
      ['old-man', 'My *grandfather* lives with us.', 'Dedem bizimle yaşıyor.'],
    ],
  },
  {
    id: 'there-is-there-are',
    title: 'There is, there are',
    topic: 'grammar',
    cover: { emoji: 'house-with-garden', colour: '#F9DDB8' },
    rule: {
      english: 'Say "there is" for one thing. Say "there are" for two or more things.',
      turkish:
        'İkisi de “var” demektir. Tek bir şey için “there is”, birden çok şey için “there are” kullanılır.',
    },
    examples: [
      ['couch-and-lamp', '*There is* a sofa in the room.', 'Odada bir kanepe var.'],
      ['books', '*There are* books on the desk.', 'Masanın üstünde kitaplar var.'],
      ['television', "*There isn't* a television here.", 'Burada televizyon yok.'],
      ['deciduous-tree', '*Is there* a park near your house?', 'Evinin yakınında park var mı?'],
    ],
  },
  {
    id: 'at-the-market',
    title: 'At the market',
    topic: 'vocabulary',
    cover: { emoji: 'shopping-cart', colour: '#CDE9D8' },
    rule: {
      english: 'Ask "how much" to learn the price. Say "please" when you ask for something.',
      turkish:
        'Fiyat sormak için “how much” kullanılır. Bir şey isterken “please” demeyi unutmayın.',
    },
    examples: [
      ['tomato', '*How much* are the tomatoes?', 'Domates ne kadar?'],
      ['red-apple', '*A bag of* apples, please.', 'Bir poşet elma lütfen.'],
      ['cheese-wedge', '*Can I have* some cheese?', 'Biraz peynir alabilir miyim?'],
      ['shopping-bags', '*Here you are.* Have a nice day!', 'Buyurun. İyi günler!'],
    ],
  },
  {
    id: 'daily-routines',
    title: 'Daily routines',
    topic: 'grammar',
    cover: { emoji: 'alarm-clock', colour: '#2F4F8F' },
    rule: {
      english:
        'Use the present simple for things you do every day. With he, she and it, add the letter S.',
      turkish:
        'Her gün yaptığınız işler için geniş zaman kullanılır. “He, she, it” ile fiile -s eklenir.',
    },
    examples: [
      ['alarm-clock', 'I *wake up* at seven.', 'Yedide uyanırım.'],
      ['toothbrush', 'I *brush* my teeth.', 'Dişlerimi fırçalarım.'],
      ['teacup-without-handle', 'She *drinks* tea every morning.', 'Her sabah çay içer.'],
      ['bus', 'He *takes* the bus to work.', 'İşe otobüsle gider.'],
      ['spaghetti', 'We *have* dinner at eight.', 'Akşam yemeğini sekizde yeriz.'],
    ],
  },
];

export function withoutEmphasis(english: string): string {
  return english.replaceAll('*', '');
}

export function notesOf({ rule, examples }: SampleLesson): string {
  const pairs = examples.map(([, english, turkish]) => `${withoutEmphasis(english)}\n${turkish}`);
  return [rule.english, rule.turkish, ...pairs].join('\n\n');
}
