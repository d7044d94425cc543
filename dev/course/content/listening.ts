import type { ListeningItem, ListeningQuestion } from '@/domain/documents/practice';

type SampleListening = Pick<ListeningItem, 'id' | 'level' | 'title'> & {
  script: string;
  questions: Omit<ListeningQuestion, 'id'>[];
};

export const LISTENINGS: SampleListening[] = [
  {
    id: 'listening-meet-anna',
    level: 'A1',
    title: 'Meet Anna',
    script:
      'Hello! My name is Anna. I am twenty years old. I am a nurse. I live in London with my sister. We have a small black cat.',
    questions: [
      { prompt: 'How old is Anna?', options: ['12', '20', '30'], answer: '20' },
      { prompt: 'What is her job?', options: ['Nurse', 'Teacher', 'Cook'], answer: 'Nurse' },
      { prompt: 'What colour is her cat?', options: ['White', 'Brown', 'Black'], answer: 'Black' },
    ],
  },
  {
    id: 'listening-toms-morning',
    level: 'A1',
    title: "Tom's morning",
    script:
      'Tom wakes up at seven. He eats eggs and bread for breakfast. He does not like coffee. He drinks tea. Then he goes to work by bus.',
    questions: [
      { prompt: 'When does Tom wake up?', options: ['At 6', 'At 7', 'At 11'], answer: 'At 7' },
      { prompt: 'What does he drink?', options: ['Coffee', 'Milk', 'Tea'], answer: 'Tea' },
      { prompt: 'How does he go to work?', options: ['By bus', 'By car'], answer: 'By bus' },
    ],
  },
  {
    id: 'listening-shopping',
    level: 'A1',
    title: 'Shopping for fruit',
    script:
      'It is Saturday. Mary is at the market. She buys six apples and two lemons. There are no bananas today. She pays five pounds.',
    questions: [
      { prompt: 'What day is it?', options: ['Saturday', 'Sunday', 'Monday'], answer: 'Saturday' },
      { prompt: 'How many apples does Mary buy?', options: ['2', '5', '6'], answer: '6' },
      { prompt: 'Are there any bananas?', options: ['Yes', 'No'], answer: 'No' },
    ],
  },
  {
    id: 'listening-weekend',
    level: 'A2',
    title: 'A weekend by the sea',
    script:
      'Last weekend we took the train to the coast. On Saturday it rained, so we visited a museum. Sunday was sunny, and we swam all morning. Before we came home, we ate fish at a small restaurant.',
    questions: [
      { prompt: 'How did they travel?', options: ['By car', 'By train'], answer: 'By train' },
      { prompt: 'Which day was rainy?', options: ['Saturday', 'Sunday'], answer: 'Saturday' },
      { prompt: 'What did they eat?', options: ['Pizza', 'Chicken', 'Fish'], answer: 'Fish' },
    ],
  },
  {
    id: 'listening-voicemail',
    level: 'B1',
    title: 'A message from the dentist',
    script:
      'Good afternoon. I am calling about your appointment on Tuesday. Unfortunately the dentist is ill, so we have moved it to Friday at half past three. If that time does not suit you, please call us before noon tomorrow.',
    questions: [
      { prompt: 'The dentist is…', options: ['on holiday', 'ill', 'too busy'], answer: 'ill' },
      { prompt: 'What is the new time?', options: ['2:30', '3:00', '3:30'], answer: '3:30' },
      { prompt: 'Must you call if the new time suits you?', options: ['Yes', 'No'], answer: 'No' },
    ],
  },
  {
    id: 'listening-working-from-home',
    level: 'B2',
    title: 'Working from home',
    script:
      'When our company let us work from home, I expected to get less done. In fact my output went up, mainly because I no longer spent two hours a day in traffic. What I had not expected was how lonely I would feel, so these days I go to the office twice a week.',
    questions: [
      { prompt: 'At home, the output…', options: ['rose', 'fell', 'held steady'], answer: 'rose' },
      { prompt: 'The speaker felt…', options: ['lazy', 'isolated', 'rushed'], answer: 'isolated' },
      { prompt: 'How many office days are there a week?', options: ['0', '1', '2'], answer: '2' },
    ],
  },
  {
    id: 'listening-city-trees',
    level: 'C1',
    title: 'The trouble with city trees',
    script:
      'Planting trees is often presented as a cure for overheated cities. While the benefits of shade are beyond dispute, councils tend to celebrate the number planted and overlook how few survive. Unless funding shifts towards maintenance, such campaigns will remain largely symbolic.',
    questions: [
      { prompt: 'The tone is…', options: ['admiring', 'sceptical'], answer: 'sceptical' },
      { prompt: 'What needs more money?', options: ['Upkeep', 'Planting'], answer: 'Upkeep' },
      { prompt: 'Does the speaker doubt that shade helps?', options: ['Yes', 'No'], answer: 'No' },
    ],
  },
];
