import {
  buildAttemptFields,
  buildCommentFields,
  buildMessageFields,
  buildSignalingFields,
  PAIR,
  UPLOAD_FIELDS,
  USER_FIELDS,
} from './rulesDocuments.js';
import { ACTORS_WITH_ROLE } from './rulesEnvironment.js';

const FAMILY_AND_TEACHER = ['teacher', 'student', 'parent'];
const STUDENT_RECORD = { fields: PAIR, filterFields: ['teacherId', 'studentId'], readers: FAMILY_AND_TEACHER };
const SERVER_ONLY_COLLECTIONS = [
  'accessCodes',
  'contentProcessingRuns',
  'deviceTokens',
  'emailLocks',
  'media',
  'passwordResets',
  'rateLimits',
  'storePurchases',
];

/**
 * Who may do what with one stored document of each kind; an omitted list means nobody.
 * A list query filters on `filterFields`, and `listers` defaults to `readers`.
 */
export const POLICIES = [
  {
    path: 'users/student',
    fields: USER_FIELDS,
    readers: ['student'],
    listers: [],
    change: { name: 'Mia T' },
    updaters: ['student'],
  },
  { ...STUDENT_RECORD, path: 'links/teacher-link' },
  {
    path: 'links/parent-link',
    fields: { parentId: 'parent', studentId: 'student' },
    filterFields: ['parentId', 'studentId'],
    readers: ['student', 'parent'],
  },
  { ...STUDENT_RECORD, path: 'invites/invite', readers: ['teacher'] },
  { ...STUDENT_RECORD, path: 'parentApprovals/approval', readers: ['parent'] },
  {
    path: 'subscriptions/teacher',
    fields: { teacherId: 'teacher', status: 'expired' },
    readers: ['teacher'],
    listers: [],
    change: { status: 'active' },
  },
  {
    path: 'content/publisher-piece',
    fields: { ...UPLOAD_FIELDS, source: 'publisher', ownerId: null },
    filterFields: ['source'],
    readers: ACTORS_WITH_ROLE,
    change: { title: 'Study' },
  },
  {
    path: 'content/own-upload',
    fields: UPLOAD_FIELDS,
    filterFields: ['ownerId'],
    readers: ['teacher'],
    change: { title: 'Study' },
    updaters: ['teacher'],
  },
  {
    path: 'content/shared-upload',
    fields: { ...UPLOAD_FIELDS, sharedWithIds: ['otherTeacher'] },
    filterFields: ['ownerId', 'sharedWithIds'],
    readers: ['teacher', 'otherTeacher'],
    change: { title: 'Study' },
    updaters: ['teacher'],
  },
  {
    path: 'lessonShares/share',
    fields: { fromTeacherId: 'teacher', toTeacherId: 'otherTeacher' },
    filterFields: ['fromTeacherId', 'toTeacherId'],
    readers: ['teacher', 'otherTeacher'],
  },
  { ...STUDENT_RECORD, path: 'assignments/assignment', change: { status: 'reviewed' } },
  { ...STUDENT_RECORD, path: 'practiceWeeks/week' },
  {
    ...STUDENT_RECORD,
    path: 'attempts/attempt',
    fields: { ...PAIR, state: 'uploading' },
    buildNewFields: () => buildAttemptFields('attempt'),
    creators: ['student'],
    deleters: ['student'],
    change: { state: 'scoring' },
    updaters: ['student'],
  },
  {
    ...STUDENT_RECORD,
    path: 'comments/comment',
    buildNewFields: (actor) => buildCommentFields({ authorId: actor }),
    creators: ['teacher'],
    change: { text: 'Edited' },
  },
  { ...STUDENT_RECORD, path: 'threads/thread' },
  {
    ...STUDENT_RECORD,
    path: 'messages/message',
    buildNewFields: (actor) => buildMessageFields({ senderId: actor }),
    creators: FAMILY_AND_TEACHER,
    change: { readBy: ['teacher'] },
  },
  { ...STUDENT_RECORD, path: 'liveSessions/session', change: { state: 'active' } },
  {
    path: 'liveSessions/session-1/signalingMessages/offer',
    fields: { senderId: 'teacher' },
    readers: ['teacher', 'student'],
    buildNewFields: (actor) => buildSignalingFields({ senderId: actor }),
    creators: ['teacher', 'student'],
  },
  ...SERVER_ONLY_COLLECTIONS.map((collection) => ({
    ...STUDENT_RECORD,
    path: `${collection}/student`,
    fields: { ...PAIR, ownerId: 'student', userId: 'student' },
    readers: [],
  })),
];
