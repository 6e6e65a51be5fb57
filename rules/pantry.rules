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
