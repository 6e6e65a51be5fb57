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
