import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { GameMode, Sentence } from '@/domain/documents/wordGame';
import { buildReviewRound, buildRound } from '@/domain/word-game/buildRound';
import type { Grade } from '@/domain/word-game/gradeAnswer';
import { offlineSentences, picturesOf } from '@/domain/word-game/offlineSentences';
import type { ReviewWord } from '@/domain/word-game/review';
import {
  answerAction,
  currentQuestion,
  gradeQuestion,
  type Help,
  type Round,
  roundAfterContinue,
  roundAfterLifeline,
  roundAfterPick,
} from '@/domain/word-game/round';
import { newId } from '@/services/newId';
import type { Session } from '@/services/session';

import { recentlySeenIds, rememberSeen, saveRound, unfinishedRound } from './savedRound';

/** `round` is null while one of this mode is still to be started. */
type State = { mode: GameMode | null; round: Round | null };

/** The round on screen. Every step is kept on the phone, so that it resumes as it was. */
export class Game {
  readonly state = createStore<State>(() => ({ mode: null, round: null }));
  private storingPick = false;

  constructor(
    private readonly session: Pick<Session, 'storage' | 'outbox' | 'media'>,
    private readonly classId: string,
    private readonly showError: (error: unknown) => void,
  ) {}

  /** Resumes the unfinished round of this mode, if there is one. */
  open(mode: GameMode): void {
    const saved = unfinishedRound(this.session.storage, this.classId, mode);
    this.state.setState({ mode, round: saved?.round ?? null });
    if (saved?.picking) this.finishInterruptedPick(saved.round, saved.picking);
  }

  startRound(available: Sentence[], currentPage: number): void {
    const pool = onlineManager.isOnline() ? available : offlineSentences(available);
    this.start(
      buildRound(pool, {
        id: newId(),
        random: Math.random,
        currentPage,
        recentlySeenIds: recentlySeenIds(this.session.storage),
      }),
    );
  }

  startReview(words: ReviewWord[]): void {
    this.start(buildReviewRound(words, { id: newId(), random: Math.random }));
  }

  askFor(help: Help): void {
    const { round } = this.state.getState();
    if (round && !this.storingPick) this.show(roundAfterLifeline(round, help, Math.random));
  }

  /** Null when the tap did not count: it was a second one, or could not be stored. */
  async pick(word: string): Promise<Grade | null> {
    const { round } = this.state.getState();
    if (!round) return null;
    const answered = currentQuestion(roundAfterPick(round, word));
    const grade = answered && gradeQuestion(answered);
    return grade && (await this.storePick(round, word, grade.coins)) ? grade : null;
  }

  moveOn(): void {
    const { round } = this.state.getState();
    if (round) this.show(roundAfterContinue(round));
  }

  private start(round: Round | null): void {
    if (!round) return;
    const { storage, media } = this.session;
    const sentences = round.questions.map(({ sentence }) => sentence);
    const sentenceIds = sentences.map(({ id }) => id);
    this.show(round);
    rememberSeen(storage, sentenceIds).catch(this.showError);
    void media.keepAhead(picturesOf(sentences));
  }

  private show(round: Round): void {
    this.state.setState({ mode: round.mode, round });
    saveRound(this.session.storage, this.classId, { round, picking: null }).catch(this.showError);
  }

  /** The word is noted first, so that a kill at any point cannot open the question again. */
  private async storePick(round: Round, word: string, coins: number): Promise<boolean> {
    const action = answerAction(round, word);
    if (!action || this.storingPick) return false;
    this.storingPick = true;
    try {
      await saveRound(this.session.storage, this.classId, { round, picking: word });
      await this.session.outbox.add(action, { coins });
      this.show(roundAfterPick(round, word));
      return true;
    } catch (error) {
      this.showError(error);
      return false;
    } finally {
      this.storingPick = false;
    }
  }

  /**
   * An answer that is not in the outbox was either never stored or already paid. The server takes
   * a slot once, so it is safe to send again, as long as it shows no pending coins.
   */
  private finishInterruptedPick(round: Round, word: string): void {
    const { entries } = this.session.outbox.state.getState();
    const isWaiting = entries.some(
      ({ action }) =>
        action.kind === 'answer' && action.roundId === round.id && action.slot === round.slot,
    );
    if (isWaiting) this.show(roundAfterPick(round, word));
    else void this.storePick(round, word, 0);
  }
}
