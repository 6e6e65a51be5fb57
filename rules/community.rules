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
