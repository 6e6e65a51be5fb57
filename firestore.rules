rules_version = '2';

// Everything that is not allowed here is denied. Roles, membership, publishing, seats, tickets, payments and paid
// features have no write rule, so only Cloud Functions write them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A pending or active member; not a rejected or suspended one.
    function isApplicantOrMember() {
      return request.auth != null && getCaller().membership in ['pending', 'active'];
    }

    function isMember() {
      return request.auth != null && getCaller().membership == 'active'
        && (!getCaller().joinedAsChef || 'chef' in getCaller().roles);
    }

    function isChef() {
      return isMember() && 'chef' in getCaller().roles;
    }

    // Lets a link to a deleted item show that it is gone, instead of being denied.
    function isMissing() {
      return resource == null;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function hasExactly(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isAllergies(value) {
      return hasExactly(value, ['allergens', 'note']) && isText(value.note, 300)
        && value.allergens is list && value.allergens.size() <= 10
        && value.allergens.hasOnly(
          ['milk', 'eggs', 'fish', 'shellfish', 'mollusks', 'treeNuts', 'peanuts', 'wheat', 'soy', 'sesame']);
    }

    function isAddress(value) {
      return hasExactly(value, ['line1', 'city', 'state', 'zip'])
        && isText(value.line1, 120) && value.line1.trim() != '' && isText(value.city, 60) && value.city.trim() != ''
        && ((value.state == 'MA' && value.zip.matches('0(1[0-9]|2[0-7])[0-9]{2}([- ]?[0-9]{4})?'))
          || (value.state == 'RI' && value.zip.matches('02[89][0-9]{2}([- ]?[0-9]{4})?')));
    }

    function isTopicList(value) {
      return value is list && value.size() <= 8 && value.hasOnly(
        ['tickets', 'reminders', 'chefUpdates', 'bookings', 'messages', 'mealPrep', 'newDinners', 'account']);
    }

    // ---- Members, events and payments ----

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && isApplicantOrMember()
        && changesOnly(['homeAddress', 'allergies', 'smsOptIn', 'mutedEmailTopics', 'mutedPushTopics'])
        && (request.resource.data.homeAddress == null || isAddress(request.resource.data.homeAddress))
        && isAllergies(request.resource.data.allergies)
        && request.resource.data.smsOptIn is bool
        && isTopicList(request.resource.data.mutedEmailTopics)
        && isTopicList(request.resource.data.mutedPushTopics);
    }

    match /profiles/{userId} {
      allow get: if isMember() || isUser(userId);
    }

    match /chefs/{chefId} {
      allow read: if isApplicantOrMember();
    }

    match /events/{eventId} {
      function isListed(event) {
        return event.visibility == 'public' && event.status in ['published', 'cancelled', 'completed'];
      }

      // The host and the invited guests of a private dinner, even after a refund or a cancellation.
      function isParticipant() {
        return exists(/databases/$(database)/documents/events/$(eventId)/participants/$(request.auth.uid));
      }

      allow get: if isApplicantOrMember() && isMissing();
      allow read: if isApplicantOrMember() && (isListed(resource.data) || isUser(resource.data.chefId));
      allow get: if isMember() && isParticipant();

      match /attendees/{userId} {
        function getEvent() {
          return get(/databases/$(database)/documents/events/$(eventId)).data;
        }

        allow read: if isMember() && (isListed(getEvent()) || isUser(getEvent().chefId) || isParticipant());
      }
    }

    match /venues/{eventId} {
      allow get: if isMember() && (isMissing() || request.auth.uid in resource.data.readerIds);
    }

    match /tickets/{ticketId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (isUser(resource.data.buyerId) || isUser(resource.data.chefId));
    }

    // A payment names the payer's card, so a chef gets totals from the earnings callables instead.
    match /payments/{paymentId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && isUser(resource.data.payerId);
    }

    // ---- Menus and dinners ----

    // A menu is saved together with its recipe by the saveMenu function, so no client writes it.
    match /menus/{menuId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (resource.data.published == true || isUser(resource.data.chefId));
    }

    match /events/{eventId}/updates/{updateId} {
      allow read: if isChef() && isUser(get(/databases/$(database)/documents/events/$(eventId)).data.chefId);
    }

    // ---- Saved dinners and waitlists ----

    match /savedEvents/{userId} {
      allow get: if isUser(userId) && isMember();
      allow create, update: if isUser(userId) && isMember() && hasExactly(request.resource.data, ['eventIds'])
        && request.resource.data.eventIds is list && request.resource.data.eventIds.size() <= 100
        && request.resource.data.eventIds.join(',').matches('[A-Za-z0-9_,-]*')
        && request.resource.data.eventIds.join(',').size() <= 20100;
    }

    match /waitlists/{eventId}/members/{userId} {
      allow get: if isUser(userId) && isMember();
    }

    // ---- Private dinners ----

    match /proposals/{proposalId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (isUser(resource.data.hostId) || isUser(resource.data.chefId));
    }

    // `recipient` is an email until a member claims the invitation, and that member's id afterwards.
    match /invitations/{invitationId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember()
        && (isUser(resource.data.hostId) || isUser(resource.data.recipient)
          || resource.data.recipient == getCaller().email);
    }

    // ---- Message threads ----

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

    // ---- Meal prep ----

    match /mealPrepPlans/{planId} {
      allow read: if isApplicantOrMember();
    }

    match /subscriptions/{subscriptionId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (isUser(resource.data.guestId) || isUser(resource.data.chefId));
    }

    match /subscriptionAddresses/{subscriptionId} {
      // The chef sees the street address only from acceptance until the end.
      function canReadAddress(subscription) {
        return isUser(subscription.guestId)
          || (isUser(subscription.chefId) && subscription.status in ['active', 'paused', 'cancelling']);
      }

      allow get: if isMember()
        && canReadAddress(get(/databases/$(database)/documents/subscriptions/$(subscriptionId)).data);
    }

    match /mealPrepOrders/{orderId} {
      function isSubscriptionParty(subscription) {
        return isUser(subscription.guestId) || isUser(subscription.chefId);
      }

      // The first rule serves the planner's queries, by chef; the second serves both parties', by subscription.
      allow read: if isMember() && isUser(resource.data.chefId);
      allow read: if isMember()
        && isSubscriptionParty(get(/databases/$(database)/documents/subscriptions/$(resource.data.subscriptionId)).data);
    }

    match /mealPrepActivities/{activityId} {
      allow read: if isMember() && isUser(resource.data.chefId);
    }

    // ---- Pantry ----

    match /pantries/{chefId} {
      function isPantryOwner() {
        return isUser(chefId) && isChef();
      }

      // Deleting also removes dish lines and writes the change log, so only a function does it.
      match /ingredients/{ingredientId} {
        function isIngredient(data) {
          return hasExactly(data, ['id', 'name', 'unit', 'unitCostCents', 'updatedAt'])
            && data.id == ingredientId && ingredientId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
            && isText(data.name, 80) && data.name.trim() != ''
            && data.unit in ['lb', 'oz', 'kg', 'l', 'gal', 'qt', 'fl oz', 'each', 'dozen', 'bunch']
            && (data.unitCostCents == null || isIntegerBetween(data.unitCostCents, 0, 10000000))
            && isIntegerBetween(data.updatedAt, 0, 7258118400000);
        }

        allow read: if isPantryOwner();
        allow create, update: if isPantryOwner() && isIngredient(request.resource.data);
      }

      match /changes/{changeId} {
        allow read: if isPantryOwner();
      }

      match /scans/{scanId} {
        allow read, delete: if isPantryOwner();
      }
    }

    match /recipes/{recipeId} {
      allow get: if isChef() && (isMissing() || isUser(resource.data.chefId));
    }

    match /chefPlans/{chefId} {
      allow get: if isUser(chefId) && isChef();
    }

    // ---- Membership ----

    match /verifications/{userId} {
      allow get: if isUser(userId);
    }

    match /agreements/{agreementId} {
      allow read: if isUser(resource.data.userId);
    }

    match /certifications/{certificationId} {
      allow read: if isUser(resource.data.chefId);
    }

    // ---- Community ----

    match /reviews/{reviewId} {
      allow read: if isMember() && (resource.data.status == 'approved' || isUser(resource.data.authorId));
    }

    match /follows/{followId} {
      allow read: if isMember() && isUser(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow read: if isMember() && isUser(resource.data.userId);
    }

    match /friendInvitations/{invitationId} {
      allow read: if isMember() && isUser(resource.data.inviterId);
    }

    // ---- Notifications ----

    match /notifications/{notificationId} {
      allow read: if isApplicantOrMember() && isUser(resource.data.userId);
      allow update: if isApplicantOrMember() && isUser(resource.data.userId)
        && changesOnly(['isRead']) && request.resource.data.isRead == true;
    }
  }
}
