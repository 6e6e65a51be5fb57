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
