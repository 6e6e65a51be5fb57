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

    match /payments/{paymentId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (isUser(resource.data.payerId) || isUser(resource.data.chefId));
    }

    // Feature rules
  }
}
