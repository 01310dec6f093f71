rules_version = '2';

// Everything that is not allowed here is denied. Cloud Functions make all other writes.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/member/$(request.auth.uid)).data;
    }

    // The member document is read on every request, so a removal ends access before the token expires.
    function isActiveMemberOf(companyId) {
      return request.auth != null && getCaller().status == 'active' && getCaller().companyId == companyId;
    }

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    match /company/{companyId} {
      allow get: if isActiveMemberOf(companyId);
    }

    match /{collectionName}/{documentId} {
      allow read: if collectionName in [
          'member', 'chat', 'message', 'outcome', 'attachment',
          'vehicle', 'servicePlan', 'serviceRecord', 'serviceJob', 'readingLog', 'recall', 'defect'
        ] && isActiveMemberOf(resource.data.companyId);
    }

    match /member/{memberId} {
      allow get: if isCaller(memberId);
      allow update: if isCaller(memberId)
        && resource.data.status == 'active'
        && changesOnly(['displayName', 'language'])
        && request.resource.data.displayName is string
        && request.resource.data.displayName.trim().size() > 0
        && request.resource.data.displayName.size() <= 60
        && request.resource.data.language in ['en', 'da'];
    }

    match /message/{messageId} {
      allow update: if isCaller(resource.data.createdBy)
        && isActiveMemberOf(resource.data.companyId)
        && resource.data.role == 'assistant'
        && changesOnly(['stopRequested'])
        && request.resource.data.stopRequested == true;
    }
  }
}
