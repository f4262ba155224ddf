rules_version = '2';

// Everything that is not allowed here is denied. The server uses the Admin SDK, which bypasses these rules.
// docs/data.md describes each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone with the API key can create an Auth account, so access needs the server-written role claim.
    function hasRole(roles) {
      return request.auth != null && request.auth.token.get('role', null) in roles;
    }

    function hasAnyRole() {
      return hasRole(['teacher', 'student', 'parent']);
    }

    function isUser(role, userId) {
      return hasRole([role]) && request.auth.uid == userId;
    }

    function getDocumentPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getFields(collection, id) {
      return get(getDocumentPath(collection, id)).data;
    }

    function isParentOf(studentId) {
      return hasRole(['parent']) && exists(getDocumentPath('links', 'parent_' + request.auth.uid + '_' + studentId));
    }

    function isTeacherOrStudent(fields) {
      return isUser('teacher', fields.teacherId) || isUser('student', fields.studentId);
    }

    function isTeacherStudentOrParent(fields) {
      return isTeacherOrStudent(fields) || isParentOf(fields.studentId);
    }

    function hasExactKeys(fields, keys) {
      return fields.keys().hasAll(keys) && fields.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && isNumberBetween(value, min, max);
    }

    match /users/{userId} {
      function isValidUser(user) {
        return isText(user.name, 80)
          && user.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}')
          && hasExactKeys(user.preferences, ['mutedNotificationKinds'])
          && user.preferences.mutedNotificationKinds.size() <= 6
          && user.preferences.mutedNotificationKinds
            .hasOnly(['liveLesson', 'newAssignment', 'dueTomorrow', 'comment', 'message', 'goalMet']);
      }

      allow get: if hasAnyRole() && request.auth.uid == userId;
      allow update: if hasAnyRole()
        && request.auth.uid == userId
        && changesOnly(['name', 'timeZone', 'preferences'])
        && isValidUser(request.resource.data);
    }

    match /links/{linkId} {
      allow read: if isUser('parent', resource.data.parentId) || isTeacherStudentOrParent(resource.data);
    }

    match /invites/{inviteId} {
      allow read: if isUser('teacher', resource.data.teacherId);
    }

    match /parentApprovals/{approvalId} {
      allow read: if isParentOf(resource.data.studentId);
    }

    match /subscriptions/{teacherId} {
      allow get: if isUser('teacher', teacherId);
    }

    match /content/{contentId} {
      function isValidContent(content) {
        return isText(content.title, 120)
          && content.instrument in ['piano', 'guitar', 'violin', 'viola', 'cello', 'bass', 'flute', 'oboe', 'clarinet',
            'saxophone', 'trumpet', 'trombone', 'tuba', 'ukulele', 'recorder', 'voice', 'other']
          && (content.level == null || isIntegerBetween(content.level, 1, 8))
          && (content.bpm == null || isIntegerBetween(content.bpm, 20, 300));
      }

      allow read: if (hasAnyRole() && resource.data.source == 'publisher')
        || isUser('teacher', resource.data.ownerId)
        || (hasRole(['teacher']) && request.auth.uid in resource.data.sharedWithIds);
      allow update: if isUser('teacher', resource.data.ownerId)
        && changesOnly(['title', 'instrument', 'level', 'bpm'])
        && isValidContent(request.resource.data);
    }

    match /lessonShares/{shareId} {
      allow read: if isUser('teacher', resource.data.fromTeacherId) || isUser('teacher', resource.data.toTeacherId);
    }

    match /assignments/{assignmentId} {
      allow read: if isTeacherStudentOrParent(resource.data);
    }

    match /practiceWeeks/{weekId} {
      allow read: if isTeacherStudentOrParent(resource.data);
    }

    match /attempts/{attemptId} {
      function isValidBarRange(range) {
        return hasExactKeys(range, ['startBar', 'endBar'])
          && isIntegerBetween(range.startBar, 0, 9999)
          && isIntegerBetween(range.endBar, range.startBar, 9999);
      }

      function isValidTimeRange(range) {
        return hasExactKeys(range, ['startSec', 'endSec'])
          && isNumberBetween(range.startSec, 0, 3600)
          && isNumberBetween(range.endSec, range.startSec, 3600);
      }

      function isValidAttempt(attempt) {
        return hasExactKeys(attempt, ['studentId', 'teacherId', 'assignmentId', 'contentId', 'audioMediaId',
            'durationSec', 'tempoPct', 'barRange', 'timeRange', 'recordedAt', 'createdAt', 'state'])
          && attempt.state == 'uploading'
          && attempt.audioMediaId == attemptId
          && isId(attemptId)
          && isId(attempt.contentId)
          && isIntegerBetween(attempt.durationSec, 0, 600)
          && isIntegerBetween(attempt.tempoPct, 40, 120)
          && (attempt.barRange == null || isValidBarRange(attempt.barRange))
          && (attempt.timeRange == null || isValidTimeRange(attempt.timeRange))
          && attempt.recordedAt is timestamp
          && attempt.createdAt == request.time;
      }

      // A withdrawn assignment still accepts attempts, so that a queued recording enters the history.
      function matchesAssignment(attempt) {
        let assignment = getFields('assignments', attempt.assignmentId);
        return assignment.studentId == attempt.studentId
          && assignment.teacherId == attempt.teacherId
          && assignment.contentId == attempt.contentId;
      }

      function isLibraryPractice(attempt) {
        return attempt.assignmentId == null
          && attempt.teacherId == null
          && getFields('content', attempt.contentId).source == 'publisher';
      }

      allow read: if isTeacherStudentOrParent(resource.data);
      allow create: if isUser('student', request.resource.data.studentId)
        && isValidAttempt(request.resource.data)
        && (isLibraryPractice(request.resource.data) || matchesAssignment(request.resource.data));
      allow update: if isUser('student', resource.data.studentId)
        && changesOnly(['state'])
        && resource.data.state in ['uploading', 'failed']
        && request.resource.data.state == 'scoring';
      // A student discards a recording whose file the server refused.
      allow delete: if isUser('student', resource.data.studentId) && resource.data.state == 'uploading';
    }

    match /comments/{commentId} {
      function isValidComment(comment) {
        return hasExactKeys(comment, ['assignmentId', 'attemptId', 'teacherId', 'studentId', 'authorId', 'text',
            'timeSec', 'createdAt'])
          && comment.authorId == comment.teacherId
          && isText(comment.text, 2000)
          && (comment.timeSec == null || isNumberBetween(comment.timeSec, 0, 900))
          && comment.createdAt == request.time;
      }

      function matchesAssignmentAndAttempt(comment) {
        let assignment = getFields('assignments', comment.assignmentId);
        return assignment.teacherId == comment.teacherId
          && assignment.studentId == comment.studentId
          && (comment.attemptId == null
            || getFields('attempts', comment.attemptId).assignmentId == comment.assignmentId);
      }

      allow read: if isTeacherStudentOrParent(resource.data);
      allow create: if isUser('teacher', request.resource.data.teacherId)
        && isValidComment(request.resource.data)
        && matchesAssignmentAndAttempt(request.resource.data);
    }

    match /threads/{threadId} {
      allow read: if isTeacherStudentOrParent(resource.data);
    }

    match /messages/{messageId} {
      function isValidMessage(message) {
        return hasExactKeys(message, ['teacherId', 'studentId', 'senderId', 'text', 'sentAt', 'readBy'])
          && message.senderId == request.auth.uid
          && isText(message.text, 4000)
          && message.sentAt == request.time
          && message.readBy == [];
      }

      function hasActiveLink(message) {
        return getFields('links', 'teacher_' + message.teacherId + '_' + message.studentId).active;
      }

      allow read: if isTeacherStudentOrParent(resource.data);
      allow create: if isTeacherStudentOrParent(request.resource.data)
        && isValidMessage(request.resource.data)
        && hasActiveLink(request.resource.data);
    }

    match /liveSessions/{sessionId} {
      allow read: if isTeacherStudentOrParent(resource.data);

      match /signalingMessages/{messageId} {
        function isValidSignalingMessage(message) {
          return hasExactKeys(message, ['senderId', 'payload', 'sentAt'])
            && message.senderId == request.auth.uid
            && isText(message.payload, 20000)
            && message.sentAt == request.time;
        }

        allow read: if isTeacherOrStudent(getFields('liveSessions', sessionId));
        allow create: if isTeacherOrStudent(getFields('liveSessions', sessionId))
          && getFields('liveSessions', sessionId).state in ['ringing', 'active']
          && isValidSignalingMessage(request.resource.data);
      }
    }
  }
}
