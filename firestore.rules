rules_version = '2';

// Whatever is not allowed here is denied. Shop records are written only through functions, which
// take the owner from the token; the one direct write is a person's own contact.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives a change by an hour, so the user's record must agree with each claim.
    function active() {
      return request.auth != null && request.auth.token.active == true && me().active == true;
    }

    function everyone() {
      return active() && !('gateway' in me().roles);
    }

    function supervisor() {
      return everyone() && 'supervisor' in request.auth.token.roles && 'supervisor' in me().roles;
    }

    function worksIn(workshopId) {
      return active() && request.auth.token.workshopId == workshopId && me().workshopId == workshopId;
    }

    function seesJob(job) {
      return supervisor() || (everyone() && worksIn(job.assignedWorkshopId));
    }

    match /{collection}/{id} {
      allow read: if everyone() && collection in [
        'company', 'workshops', 'stations', 'projects', 'employees', 'parts',
        'stock', 'partTotals', 'transferSlips',
        'dataTransfers', 'cutReports', 'processReports', 'inspections'
      ];
    }

    match /users/{userId} {
      allow read: if supervisor() || (active() && request.auth.uid == userId);
    }

    match /nestingJobs/{jobId} {
      allow read: if supervisor() || seesJob(resource.data);

      match /parts/{partId} {
        allow read: if seesJob(get(/databases/$(database)/documents/nestingJobs/$(jobId)).data);
      }
    }

    match /machines/{machineId} {
      allow read: if supervisor() || worksIn(resource.data.workshopId);
    }

    match /dispatches/{dispatchId} {
      allow read: if supervisor() || worksIn(resource.data.workshopId);
    }

    match /approvalDocs/{docId} {
      allow read: if everyone()
        && (request.auth.uid == resource.data.submitterId || request.auth.uid == resource.data.approverId);
    }

    match /contacts/{userId} {
      function owner() {
        return everyone() && request.auth.uid == userId;
      }

      function wellFormed(contact) {
        return contact.keys().hasOnly(['id', 'phone', 'visibleTo'])
          && contact.id == userId
          && contact.phone.matches('[0-9+() -]{0,30}')
          && contact.visibleTo in ['colleagues', 'supervisors'];
      }

      allow read: if owner() || supervisor() || (everyone() && resource.data.visibleTo == 'colleagues');
      allow create, update: if owner() && wellFormed(request.resource.data);
      allow delete: if owner();
    }
  }
}
