rules_version = '2';

service firebase.storage {
  match /b/{bucket}/o {
    match /{ownerId}/{fileId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == ownerId;
      }

      function role() {
        return firestore.get(/databases/(default)/documents/users/$(request.auth.uid)).data.role;
      }

      function isUpTo(megabytes, contentType) {
        return request.resource.size <= megabytes * 1024 * 1024
          && request.resource.contentType.matches(contentType);
      }

      // A file's id is random and nobody may list files, so only its document gives its path.
      allow get: if request.auth != null;
      allow create: if isOwner() && role() != null && isUpTo(10, 'image/.+');
      allow create: if isOwner() && role() == 'teacher'
        && (isUpTo(30, 'audio/.+') || isUpTo(100, 'video/.+'));
      allow delete: if isOwner();
    }
  }
}
