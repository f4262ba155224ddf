import { subDays, subMinutes } from 'date-fns';
import { addPastLesson } from '../fixtures/liveLessons.js';
import { addMessage } from '../fixtures/messages.js';

/** Adds messages, of which the last in each thread is unread, and one past live lesson. */
export async function seedConversations(context, { teacher, parent, mia, sofia, leo }) {
  const now = context.getNow();
  const messages = [
    [mia, parent, 1400, 'Should she use the whole bow on the long notes?', [teacher, mia]],
    [mia, teacher, 1382, "Yes, frog to tip. I've added a recording called Long bows.", [parent, mia]],
    [mia, mia, 25, 'I played Ode to Joy at 90% today!'],
    [sofia, teacher, 2900, 'Bring a spare reed to your next lesson, please.', [sofia]],
    [sofia, sofia, 190, 'Will do. Could we start ten minutes later this week?'],
    [leo, teacher, 1500, 'How is Für Elise going? Even five slow minutes a day will help.'],
  ];
  for (const [student, sender, minutesAgo, text, readers] of messages) {
    await addMessage(context, { teacher, student, sender, text, readers, sentAt: subMinutes(now, minutesAgo) });
  }
  await addPastLesson(context, { teacher, student: mia, createdAt: subDays(now, 5), durationSec: 1768 });
}
