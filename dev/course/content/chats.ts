import type { Thread } from '@/domain/documents/chat';

export type ChatLine = { from: 'learner' | 'staff'; hoursAgo: number; body: string; unread?: true };

type SampleChat = { learnerId: string; kind: Thread['kind']; lines: ChatLine[] };

export const CHATS: SampleChat[] = [
  {
    learnerId: 'elif',
    kind: 'teacher',
    lines: [
      {
        from: 'learner',
        hoursAgo: 27,
        body: 'Hocam merhaba, neden “she drink” değil de “she drinks” diyoruz?',
      },
      {
        from: 'staff',
        hoursAgo: 26.5,
        body: 'Merhaba Elif! Geniş zamanda he, she ve it ile fiile -s ekliyoruz: I drink, she drinks.',
      },
      { from: 'learner', hoursAgo: 26.4, body: 'Anladım! My mother drinks tea every morning. ☕' },
      {
        from: 'staff',
        hoursAgo: 3,
        body: 'Perfect! 👏 “Daily routines” videosunda başka örnekler de var.',
        unread: true,
      },
    ],
  },
  {
    learnerId: 'mert',
    kind: 'teacher',
    lines: [
      {
        from: 'learner',
        hoursAgo: 5,
        body: 'Hocam, bir sonraki derse on dakika geç kalacağım. Hangi sayfadan başlayacağız?',
        unread: true,
      },
    ],
  },
  {
    learnerId: 'irem',
    kind: 'teacher',
    lines: [
      { from: 'learner', hoursAgo: 52, body: 'Can I read page 13 at home?' },
      { from: 'staff', hoursAgo: 51, body: 'Of course you can, İrem. Well done!' },
    ],
  },
  {
    learnerId: 'elif',
    kind: 'support',
    lines: [
      {
        from: 'learner',
        hoursAgo: 98,
        body: 'Metroda internet çekmiyor. Kelime oyununu yine de oynayabilir miyim?',
      },
      {
        from: 'staff',
        hoursAgo: 97,
        body: 'Elbette! Cevaplarınız telefonunuzda saklanır, bağlantı gelince kendiliğinden gönderilir.',
      },
    ],
  },
  {
    learnerId: 'can',
    kind: 'support',
    lines: [
      {
        from: 'learner',
        hoursAgo: 7,
        body: 'Merhaba, telefonumu değiştirdim. Bildirimleri nasıl açabilirim?',
        unread: true,
      },
    ],
  },
];
