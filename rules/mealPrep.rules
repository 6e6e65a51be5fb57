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
