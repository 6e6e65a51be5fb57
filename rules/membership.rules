    match /verifications/{userId} {
      allow get: if isUser(userId);
    }

    match /agreements/{agreementId} {
      allow read: if isUser(resource.data.userId);
    }

    match /certifications/{certificationId} {
      allow read: if isUser(resource.data.chefId);
    }
