import type { Lesson } from '@repair-record/core';
import { newId } from '@/services/newId';
import { currentReplica, saveAll } from '@/services/sync/current';

/** Teaches the whole company's proposals which type a text has. */
export function learnTypes(lessons: readonly Lesson[]): void {
  const feedback = currentReplica().feedback();
  const known = new Map(feedback.map(({ normalisedText, id }) => [normalisedText, id]));
  saveAll(
    'assignmentFeedback',
    lessons.map((lesson) => ({ ...lesson, id: known.get(lesson.normalisedText) ?? newId() })),
  );
}
