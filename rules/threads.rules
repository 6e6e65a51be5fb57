    // The thread of a proposal or a subscription, readable by its two parties.
    match /{parentCollection}/{parentId} {
      function getPartyIds() {
        let parent = get(/databases/$(database)/documents/$(parentCollection)/$(parentId)).data;
        return [parentCollection == 'proposals' ? parent.hostId : parent.guestId, parent.chefId];
      }

      function isThreadParty() {
        return parentCollection in ['proposals', 'subscriptions'] && isMember() && request.auth.uid in getPartyIds();
      }

      function hasBlock(userId, blockedId) {
        return exists(/databases/$(database)/documents/blocks/$(userId + '_' + blockedId));
      }

      function isRecipientReachable(partyIds) {
        let recipientId = isUser(partyIds[0]) ? partyIds[1] : partyIds[0];
        return exists(/databases/$(database)/documents/users/$(recipientId))
          && !hasBlock(request.auth.uid, recipientId) && !hasBlock(recipientId, request.auth.uid);
      }

      function isOwnNewMessage(message) {
        return hasExactly(message, ['senderId', 'body', 'sentAt'])
          && isUser(message.senderId)
          && isText(message.body, 2000) && message.body.trim() != ''
          && message.sentAt == request.time;
      }

      match /messages/{messageId} {
        allow read: if isThreadParty();
        allow create: if isThreadParty() && messageId.matches('[A-Za-z0-9]{8,40}')
          && isOwnNewMessage(request.resource.data) && isRecipientReachable(getPartyIds());
      }

      match /threadStates/{userId} {
        allow get: if isUser(userId) && isMember();
        allow update: if isUser(userId) && isMember()
          && changesOnly(['unreadCount']) && isIntegerBetween(request.resource.data.unreadCount, 0, 0);
      }
    }
