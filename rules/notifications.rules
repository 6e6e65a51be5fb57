    match /notifications/{notificationId} {
      allow read: if isApplicantOrMember() && isUser(resource.data.userId);
      allow update: if isApplicantOrMember() && isUser(resource.data.userId)
        && changesOnly(['isRead']) && request.resource.data.isRead == true;
    }
