import { convertToRecord } from '@etudio/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { createAssignments } from './createAssignments.js';
import { markOverdueAssignments, sendDueReminders } from './dueDateJobs.js';
import { markAssignmentReviewed } from './markAssignmentReviewed.js';
import { recordLatestComment } from './recordLatestComment.js';
import { refreshAssignedContent } from './refreshAssignedContent.js';
import { setWeeklyGoal } from './setWeeklyGoal.js';
import { updateAssignment } from './updateAssignment.js';
import { withdrawAssignment } from './withdrawAssignment.js';

export default {
  callables: { createAssignments, updateAssignment, withdrawAssignment, markAssignmentReviewed, setWeeklyGoal },
  jobs: {
    markOverdueAssignments: { schedule: 'every 15 minutes', run: markOverdueAssignments },
    sendDueReminders: { schedule: 'every 15 minutes', run: sendDueReminders },
  },
  functions: {
    recordLatestComment: (getContext) =>
      onDocumentCreated({ document: 'comments/{commentId}', retry: true }, ({ data }) =>
        recordLatestComment(getContext(), convertToRecord(data)),
      ),
    refreshAssignedContent: (getContext) =>
      onDocumentUpdated({ document: 'content/{contentId}', retry: true }, ({ data }) =>
        refreshAssignedContent(getContext(), {
          before: convertToRecord(data.before),
          after: convertToRecord(data.after),
        }),
      ),
  },
};
