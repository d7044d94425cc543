rules_version = '2';

// Whatever no rule allows is denied, so a collection without a write rule is the server's alone.
// The shapes and sizes repeat domain/documents and domain/limits.ts, and tests/rules holds them
// together. docs/permissions.md has the overview.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking. Look-ups of one document count once, however many writes a batch holds.

    function userNamed(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasRole(role) {
      return request.auth != null && userNamed(request.auth.uid).role == role;
    }

    function isMeAsTeacher(teacherId) {
      return isMe(teacherId) && hasRole('teacher');
    }

    function teaches(classId) {
      return isMeAsTeacher(get(/databases/$(database)/documents/classes/$(classId)).data.teacherId);
    }

    function isLinked() {
      return request.auth != null && userNamed(request.auth.uid).classId != null;
    }

    function learnsIn(classId) {
      return isLinked() && userNamed(request.auth.uid).classId == classId;
    }

    function belongsTo(classId) {
      return learnsIn(classId) || teaches(classId);
    }

    function belongsToSchool() {
      return isLinked() || hasRole('teacher');
    }

    function isLearnerOrTeacherOf(record) {
      return isMe(record.userId) || teaches(record.classId);
    }

    // What is being written.

    function hasExactly(fields, names) {
      return fields.keys().toSet() == names.toSet();
    }

    function changesOnly(names) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(names);
    }

    function keeps(name) {
      return resource != null && request.resource.data[name] == resource.data[name];
    }

    function isStringUpTo(value, characters) {
      return value is string && value.size() <= characters;
    }

    function isText(value, characters) {
      return isStringUpTo(value, characters) && value.trim() != '';
    }

    function isIntFrom(value, least) {
      return value is int && value >= least;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function startOf(day) {
      return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}') && startOf(value) is timestamp;
    }

    // Deleting a document removes its files, so nobody may name a file of someone else's.
    function holdsOwnFile(name) {
      return keeps(name)
        || request.resource.data[name].matches(request.auth.uid + '/[A-Za-z0-9_-]{1,200}');
    }

    function isLink(value) {
      return isStringUpTo(value, 2000) && value.matches('https://[^\\s]+');
    }

    // Phones fetch what changed since they last asked, so they would miss an unstamped write.
    function isMirrored(fields) {
      return fields.updatedAt == request.time && fields.deleted is bool;
    }

    // People and classes

    match /users/{userId} {
      function hasValidSettings(user) {
        return user.language in ['tr', 'en']
          && hasExactly(user.notify, ['reminders', 'motivation', 'chat'])
          && user.notify.reminders is bool
          && user.notify.motivation is bool
          && user.notify.chat is bool
          && (user.pushToken == null || isText(user.pushToken, 4096))
          && user.pushChannel in ['fcm', 'apns', null];
      }

      function isWaiting(user) {
        return user.role == 'learner' && user.classId == null;
      }

      allow get: if isMe(userId);
      allow read: if hasRole('teacher') && isWaiting(resource.data);
      allow read: if teaches(resource.data.classId);
      allow update: if isMe(userId)
        && changesOnly(['language', 'notify', 'pushToken', 'pushChannel'])
        && hasValidSettings(request.resource.data);
    }

    match /classes/{classId} {
      function isClass(fields) {
        return isId(classId)
          && hasExactly(fields, ['name', 'teacherId', 'timeZone'])
          && isText(fields.name, 60)
          && fields.timeZone.matches('UTC|[A-Z][a-z]{2,9}(/[A-Z][A-Za-z0-9_+-]{1,29}){1,2}');
      }

      allow get: if learnsIn(classId);
      allow read: if isMeAsTeacher(resource.data.teacherId);
      allow create: if isMeAsTeacher(request.resource.data.teacherId)
        && isClass(request.resource.data);
      allow update: if isMeAsTeacher(resource.data.teacherId)
        && keeps('teacherId')
        && isClass(request.resource.data);
    }

    // Videos

    match /lessons/{lessonId} {
      function isLesson(fields) {
        return isId(lessonId)
          && hasExactly(fields, ['classId', 'title', 'topic', 'videoUrl', 'thumbUrl', 'durationSec',
            'notes', 'publishedAt', 'deleted', 'updatedAt'])
          && isText(fields.title, 120)
          && fields.topic in ['grammar', 'vocabulary']
          && (isLink(fields.videoUrl) || holdsOwnFile('videoUrl'))
          && (fields.thumbUrl == null || holdsOwnFile('thumbUrl'))
          && isIntFrom(fields.durationSec, 1)
          && isStringUpTo(fields.notes, 20000)
          && fields.publishedAt is int
          && isMirrored(fields);
      }

      allow read: if belongsTo(resource.data.classId);
      allow create: if teaches(request.resource.data.classId)
        && isLesson(request.resource.data);
      allow update: if teaches(resource.data.classId)
        && keeps('classId')
        && isLesson(request.resource.data);
    }

    match /videoAssignments/{assignmentId} {
      // getAfter, so that a lesson can be saved and assigned in one batch.
      function classOfLesson(lessonId) {
        return getAfter(/databases/$(database)/documents/lessons/$(lessonId)).data.classId;
      }

      function isVideoAssignment(fields) {
        return isId(assignmentId)
          && hasExactly(fields, ['lessonId', 'classId', 'assignedOn', 'dueOn', 'isFriday',
            'remindedOn', 'deleted', 'updatedAt'])
          && classOfLesson(fields.lessonId) == fields.classId
          && isDay(fields.assignedOn)
          && isDay(fields.dueOn)
          && fields.assignedOn <= fields.dueOn
          && fields.isFriday is bool
          && isMirrored(fields);
      }

      allow read: if belongsTo(resource.data.classId);
      allow create: if teaches(request.resource.data.classId)
        && request.resource.data.remindedOn == null
        && isVideoAssignment(request.resource.data);
      allow update: if teaches(resource.data.classId)
        && keeps('classId')
        && keeps('remindedOn')
        && isVideoAssignment(request.resource.data);
    }

    match /lessonProgress/{progressId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    // Study assignments

    match /studyAssignments/{assignmentId} {
      allow read: if learnsIn(resource.data.classId)
        && resource.data.status in ['published', 'closed'];
      allow read: if teaches(resource.data.classId);
    }

    // The answer keys. A learner gets them in their own submission, once it is locked.
    match /questions/{questionId} {
      allow read: if teaches(resource.data.classId);
    }

    match /submissions/{submissionId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    // The word game

    match /sentences/{sentenceId} {
      function isSentence(fields) {
        return isId(sentenceId)
          && hasExactly(fields, ['classId', 'page', 'text', 'answer', 'pastAnswers', 'distractors',
            'meaningTr', 'imageUrl', 'deleted', 'updatedAt'])
          && isIntFrom(fields.page, 1)
          && fields.page <= 9999
          && isText(fields.text, 300)
          && isText(fields.answer, 120)
          && fields.pastAnswers is list
          && fields.distractors is list
          && fields.distractors.size() == 3
          && isText(fields.distractors[0], 120)
          && isText(fields.distractors[1], 120)
          && isText(fields.distractors[2], 120)
          && isText(fields.meaningTr, 300)
          && (fields.imageUrl == null || isLink(fields.imageUrl) || holdsOwnFile('imageUrl'))
          && isMirrored(fields);
      }

      allow read: if belongsTo(resource.data.classId);
      allow create: if teaches(request.resource.data.classId)
        && isSentence(request.resource.data);
      allow update: if teaches(resource.data.classId)
        && keeps('classId')
        && isSentence(request.resource.data);
    }

    match /gameAnswers/{answerId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    match /wrongWords/{wrongWordId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    match /musicTracks/{trackId} {
      function isTrack(fields) {
        return isId(trackId)
          && hasExactly(fields, ['ownerId', 'title', 'url', 'durationSec', 'deleted', 'updatedAt'])
          && isText(fields.title, 120)
          && holdsOwnFile('url')
          && isIntFrom(fields.durationSec, 0)
          && isMirrored(fields);
      }

      allow read: if belongsToSchool();
      allow create: if isMeAsTeacher(request.resource.data.ownerId)
        && isTrack(request.resource.data);
      allow update: if isMeAsTeacher(resource.data.ownerId)
        && keeps('ownerId')
        && isTrack(request.resource.data);
    }

    // Listening and dictation. Rules have no loops, so a list is checked only for its length.

    function isClip(fields) {
      return fields.level in ['A1', 'A2', 'B1', 'B2', 'C1']
        && holdsOwnFile('audioUrl')
        && isIntFrom(fields.durationSec, 0)
        && fields.createdAt is int
        && isMirrored(fields);
    }

    match /listeningItems/{itemId} {
      function isListeningItem(fields) {
        return isId(itemId)
          && hasExactly(fields, ['ownerId', 'level', 'audioUrl', 'durationSec', 'createdAt',
            'title', 'questions', 'deleted', 'updatedAt'])
          && isClip(fields)
          && isText(fields.title, 120)
          && fields.questions is list
          && fields.questions.size() >= 1
          && fields.questions.size() <= 50;
      }

      allow read: if belongsToSchool();
      allow create: if isMeAsTeacher(request.resource.data.ownerId)
        && isListeningItem(request.resource.data);
      allow update: if isMeAsTeacher(resource.data.ownerId)
        && keeps('ownerId')
        && isListeningItem(request.resource.data);
    }

    match /dictationItems/{itemId} {
      function isDictationItem(fields) {
        return isId(itemId)
          && hasExactly(fields, ['ownerId', 'level', 'audioUrl', 'durationSec', 'createdAt',
            'transcript', 'otherWordings', 'deleted', 'updatedAt'])
          && isClip(fields)
          && isText(fields.transcript, 2000)
          && fields.otherWordings is list
          && fields.otherWordings.size() <= 10;
      }

      allow read: if belongsToSchool();
      allow create: if isMeAsTeacher(request.resource.data.ownerId)
        && isDictationItem(request.resource.data);
      allow update: if isMeAsTeacher(resource.data.ownerId)
        && keeps('ownerId')
        && isDictationItem(request.resource.data);
    }

    match /practiceResults/{resultId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    // Motivation

    match /motivationMessages/{messageId} {
      function isTuesdayOrThursday(day) {
        return startOf(day).dayOfWeek() in [2, 4];
      }

      // Rules know no time zones. A day has ended in every one of them by noon UTC of the next.
      function isNotOverEverywhere(day) {
        return request.time < startOf(day) + duration.value(36, 'h');
      }

      function isMotivationMessage(fields) {
        return isId(messageId)
          && hasExactly(fields, ['teacherId', 'userId', 'classId', 'audioUrl', 'durationSec',
            'sendOn'])
          && (fields.userId == null || userNamed(fields.userId).classId == fields.classId)
          && holdsOwnFile('audioUrl')
          && isIntFrom(fields.durationSec, 0)
          && isDay(fields.sendOn)
          && isTuesdayOrThursday(fields.sendOn)
          && isNotOverEverywhere(fields.sendOn);
      }

      allow read, delete: if isMeAsTeacher(resource.data.teacherId);
      allow create: if isMe(request.resource.data.teacherId)
        && teaches(request.resource.data.classId)
        && isMotivationMessage(request.resource.data);
      allow update: if isMeAsTeacher(resource.data.teacherId)
        && keeps('teacherId')
        && keeps('classId')
        && isMotivationMessage(request.resource.data);
    }

    match /motivationDeliveries/{deliveryId} {
      allow read: if isMe(resource.data.userId) || isMeAsTeacher(resource.data.teacherId);
      allow update: if isMe(resource.data.userId)
        && changesOnly(['played'])
        && request.resource.data.played is bool;
    }

    // Chat

    match /threads/{threadId} {
      function isSideOf(thread) {
        return isMe(thread.learnerId)
          || isMeAsTeacher(thread.teacherId)
          || (thread.kind == 'support' && hasRole('support'));
      }

      allow read: if isSideOf(resource.data);

      match /messages/{messageId} {
        function parentThread() {
          return get(/databases/$(database)/documents/threads/$(threadId)).data;
        }

        function isMessage(fields) {
          return isId(messageId)
            && hasExactly(fields, ['threadId', 'clientId', 'senderId', 'body', 'imageUrl',
              'reminder', 'createdAt', 'readAt'])
            && fields.threadId == threadId
            && isId(fields.clientId)
            && isStringUpTo(fields.body, 4000)
            && (fields.imageUrl == null || holdsOwnFile('imageUrl'))
            && (fields.imageUrl != null || fields.body.trim() != '')
            && fields.reminder == null
            && fields.createdAt == request.time
            && fields.readAt == null;
        }

        allow read: if isSideOf(parentThread());
        allow create: if isSideOf(parentThread())
          && isMe(request.resource.data.senderId)
          && isMessage(request.resource.data);
      }
    }

    // Coins

    match /coinEvents/{eventId} {
      allow read: if isLearnerOrTeacherOf(resource.data);
    }

    match /leaderboard/{userId} {
      allow get: if isMe(userId);
      allow read: if belongsTo(resource.data.classId);
    }
  }
}
