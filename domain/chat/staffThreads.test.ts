import { MOST_UNREAD_THREADS, unreadFirst, withLiveCounts } from './staffThreads';

const elif = { id: 'elif', staffUnread: 2 };
const mert = { id: 'mert', staffUnread: 0 };

test('a thread that was read after its page was fetched loses its count', () => {
  expect(withLiveCounts([elif], [])).toEqual([{ id: 'elif', staffUnread: 0 }]);
});

test('a thread keeps its count while more are unread than are followed', () => {
  const others = Array.from({ length: MOST_UNREAD_THREADS }, (_, id) => ({ id }));

  expect(withLiveCounts([elif], others)).toEqual([elif]);
});

test('an unread thread comes before newer ones, and is listed once', () => {
  expect(unreadFirst([mert, elif], [elif])).toEqual([elif, mert]);
});
