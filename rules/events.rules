    // A menu is saved together with its recipe by the saveMenu function, so no client writes it.
    match /menus/{menuId} {
      allow get: if isMember() && isMissing();
      allow read: if isMember() && (resource.data.published == true || isUser(resource.data.chefId));
    }

    match /events/{eventId}/updates/{updateId} {
      allow read: if isChef() && isUser(get(/databases/$(database)/documents/events/$(eventId)).data.chefId);
    }
