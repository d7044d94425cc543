type SampleMotivation = {
  id: string;
  /** Null means the whole class. */
  userId: string | null;
  /** Counted in Tuesdays and Thursdays: 0 is the latest that has gone out, 1 the next. */
  turn: number;
  script: string;
};

export const MOTIVATIONS: SampleMotivation[] = [
  {
    id: 'motivation-ten-minutes',
    userId: null,
    turn: -2,
    script:
      'Good morning, everyone! Ten minutes of English every day is better than two hours on Sunday. Play one round today. See you in class!',
  },
  {
    id: 'motivation-well-done',
    userId: 'elif',
    turn: -1,
    script:
      'Hello! This message is just for you. Your spelling is better every week. I am proud of you. Keep going!',
  },
  {
    id: 'motivation-page-twelve',
    userId: null,
    turn: 0,
    script:
      'Good morning, class! We are on page twelve. Now you can talk about your family, your home and your day. Do not be afraid of mistakes. They help you learn. Have a lovely day!',
  },
  {
    id: 'motivation-speak-up',
    userId: null,
    turn: 1,
    script:
      'Hello, everyone! Today, say three English sentences out loud. Say them on the bus, in the kitchen, or to your cat. You can do it!',
  },
];
