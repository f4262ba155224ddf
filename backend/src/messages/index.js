import { onDocumentCreated } from 'firebase-functions/firestore';
import { countMessage } from './countMessage.js';
import { markMessagesRead } from './markMessagesRead.js';

export default {
  callables: { markMessagesRead },
  jobs: {},
  functions: {
    countMessage: (getContext) =>
      onDocumentCreated({ document: 'messages/{messageId}', retry: true }, ({ params }) =>
        countMessage(getContext(), params.messageId),
      ),
  },
};
