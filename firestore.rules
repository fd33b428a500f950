rules_version = '2';

// Firestore denies every operation that no rule allows. Collections that are absent from this
// file, and all other writes, are accessible only to Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isParticipant(thread) {
      return request.auth != null && request.auth.uid in thread.participantIds;
    }

    // An ID token stays valid for up to an hour after a suspension or deletion, so the status is
    // read from the profile. A missing profile is an evaluation error, which denies the request.
    function getCallerStatus() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.status;
    }

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    match /users/{userId} {
      function changesOnly(keys) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
      }

      function isValidRadius(radiusMi) {
        return radiusMi is int && radiusMi >= 1 && radiusMi <= 50;
      }

      function isValidNotificationSettings(settings) {
        return settings is map
          && hasExactKeys(settings, ['requests', 'messages', 'pickups', 'alerts', 'journeys'])
          && settings.values().hasOnly([true, false]);
      }

      allow get: if isCaller(userId);
      allow update: if isCaller(userId)
        && resource.data.status in ['active', 'suspended']
        && changesOnly(['radiusMi', 'notificationSettings'])
        && isValidRadius(request.resource.data.radiusMi)
        && isValidNotificationSettings(request.resource.data.notificationSettings);

      match /readMarkers/{markerId} {
        allow read: if isCaller(userId);
        allow create, update: if isCaller(userId)
          && hasExactKeys(request.resource.data, ['readAt'])
          && request.resource.data.readAt == request.time
          && getCallerStatus() in ['active', 'suspended']
          && (markerId == 'notifications' || isParticipant(getThread(markerId)));
      }

      match /notifications/{notificationId} {
        allow read: if isCaller(userId);
      }

      match /receivedItems/{itemId} {
        allow read: if isCaller(userId);
      }
    }

    match /alerts/{alertId} {
      allow read: if isCaller(resource.data.userId);
    }

    match /requests/{requestId} {
      allow read: if isCaller(resource.data.requesterId);
    }

    // Block ids are predictable. A missing document must stay denied like another user's document,
    // or the difference would show the caller who blocked them.
    match /blocks/{blockId} {
      allow read: if isCaller(resource.data.blockerId);
    }

    match /threads/{threadId} {
      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        // Text made only of separator, control and format characters is blank.
        function isValidText(text) {
          return text is string && text.size() <= 2000 && !text.matches('[\\p{Z}\\p{Cc}\\p{Cf}]*');
        }

        // The id pattern equals `documentIdSchema`, so that `createReport` accepts every message.
        function isValidMessage(message) {
          return messageId.matches('[A-Za-z0-9][\\w-]{0,199}')
            && hasExactKeys(message, ['threadId', 'senderId', 'text', 'sentAt'])
            && message.threadId == threadId
            && message.sentAt == request.time
            && isValidText(message.text);
        }

        function canSendTo(thread) {
          return isParticipant(thread) && thread.closed == false && getCallerStatus() == 'active';
        }

        allow read: if request.auth != null && isParticipant(getThread(threadId));
        allow create: if isCaller(request.resource.data.senderId)
          && isValidMessage(request.resource.data)
          && canSendTo(getThread(threadId));
      }
    }
  }
}
