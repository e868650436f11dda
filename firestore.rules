rules_version = '2';

// Only a document's owner writes it. Planners read everything, and write through callables.
// No rule compares a phone's time with anything: a wrong clock must never cost anyone their work.
service cloud.firestore {
  match /databases/{database}/documents {

    // The role claim outlives a deactivation, so the user's document is checked as well.
    function isActive() {
      let user = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      return user.active == true && user.role == request.auth.token.role;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role && isActive();
    }

    function isOwner(data) {
      return request.auth != null && data.workerId == request.auth.uid && hasRole('worker');
    }

    function mayList() {
      return hasRole('planner') || isOwner(resource.data);
    }

    // A phone reads before it writes, so it may learn that a document does not exist.
    function mayGet() {
      return resource == null ? request.auth != null && isActive() : mayList();
    }

    function hasExactly(data, fields) {
      return data.size() == fields.size() && data.keys().hasOnly(fields);
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isNote(value) {
      return value == null || (value is string && value.size() <= 1000);
    }

    function isTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function midnightOf(date) {
      return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10]));
    }

    function isDate(value) {
      return value.matches('(19|20)[0-9]{2}-[0-9]{2}-[0-9]{2}')
        && midnightOf(value).month() == int(value[5:7]);
    }

    function isIntBetween(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isSubset(values, allowed) {
      return values is list && values.hasOnly(allowed) && values.toSet().size() == values.size();
    }

    // Work never reads its entry or farm: whatever the office does to those, the work arrives.
    function isOwnUnlockedWork(data, id) {
      return isOwner(data) && data.id == id && isId(id) && data.locked == false
        && isId(data.farmId) && (data.scheduleEntryId == null || isId(data.scheduleEntryId))
        && isDate(data.date) && data.updatedAt is timestamp;
    }

    match /users/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      allow read: if hasRole('planner');

      match /devices/{deviceId} {
        function isOwnDevice() {
          return request.auth != null && request.auth.uid == userId && isActive();
        }

        function isValid(data) {
          return data.id == deviceId && (request.auth.token.role == 'worker'
            ? hasExactly(data, ['id', 'receipt', 'commitCount'])
              && data.receipt is map && data.receipt.size() <= 5000 && data.commitCount is int
            : hasExactly(data, ['id', 'pushToken'])
              && data.pushToken is string && data.pushToken.size() <= 4096);
        }

        allow read, delete: if isOwnDevice();
        allow create, update: if isOwnDevice() && isValid(request.resource.data);
      }
    }

    match /farms/{farmId} {
      allow read: if request.auth != null && isActive();
    }

    match /lockedPeriods/{periodId} {
      allow read: if hasRole('planner');
    }

    match /scheduleEntries/{entryId} {
      function isValid(data) {
        return isOwner(data) && data.id == entryId && isId(entryId)
          && hasExactly(data, ['id', 'workerId', 'farmId', 'taskType', 'date', 'startTime',
            'endTime', 'note', 'createdBy', 'changedByWorker', 'acknowledged', 'status',
            'updatedAt', 'plannerRevision', 'workerRevision'])
          && isId(data.farmId)
          && data.taskType in ['hoof_trimming', 'feeding', 'contract_feeding', 'milking', 'other']
          && isDate(data.date) && isTime(data.startTime) && isTime(data.endTime)
          && data.endTime > data.startTime && isNote(data.note) && data.updatedAt is timestamp;
      }

      function isAtActiveFarm(data) {
        return get(/databases/$(database)/documents/farms/$(data.farmId)).data.active == true;
      }

      function isFlaggedForOffice(data, revisionBefore) {
        return data.changedByWorker == true && data.acknowledged == false
          && data.workerRevision == revisionBefore + 1;
      }

      function isNew(data) {
        return data.createdBy == request.auth.uid && data.status == 'planned'
          && data.plannerRevision == 0 && isFlaggedForOffice(data, 0) && isAtActiveFarm(data);
      }

      function isEdit(before, data) {
        return before.status != 'cancelled'
          && !changed().hasAny(['workerId', 'createdBy', 'status', 'plannerRevision'])
          && (before.status == 'planned' || !changed().hasAny(['farmId', 'taskType']))
          && isFlaggedForOffice(data, before.workerRevision)
          && (data.farmId == before.farmId || isAtActiveFarm(data));
      }

      function isStatusMove(before, data) {
        return changed().hasOnly(['status']) && [before.status, data.status] in [
          ['planned', 'in_progress'], ['in_progress', 'done'], ['in_progress', 'planned']];
      }

      allow get: if mayGet();
      allow list: if mayList();
      allow create: if isValid(request.resource.data) && isNew(request.resource.data);
      allow update: if isValid(request.resource.data)
        && (isStatusMove(resource.data, request.resource.data)
          || isEdit(resource.data, request.resource.data));
      allow delete: if isOwner(resource.data) && resource.data.createdBy == request.auth.uid
        && resource.data.status == 'planned';
    }

    match /leaveRequests/{requestId} {
      // Days since Monday 1 January 1900.
      function dayNumber(date) {
        return int(midnightOf(date).toMillis() / 86400000) + 25567;
      }

      function weekdaysBefore(day) {
        return (day - day % 7) / 7 * 5 + (day % 7 > 5 ? 5 : day % 7);
      }

      function hasRightDays(data) {
        let first = dayNumber(data.startDate);
        let last = dayNumber(data.endDate);
        let weekdays = weekdaysBefore(last + 1) - weekdaysBefore(first);
        return isIntBetween(last - first + 1, 1, data.halfDay ? 1 : 366)
          && data.workingDays == (data.halfDay ? weekdays * 0.5 : weekdays);
      }

      function isNew(data) {
        return isOwner(data) && data.id == requestId && isId(requestId)
          && hasExactly(data, ['id', 'workerId', 'type', 'startDate', 'endDate', 'halfDay',
            'workingDays', 'reason', 'status', 'decidedBy', 'decisionComment', 'createdAt'])
          && data.type in ['holiday', 'unpaid', 'special']
          && isDate(data.startDate) && isDate(data.endDate) && data.halfDay is bool
          && hasRightDays(data) && isNote(data.reason) && data.createdAt is timestamp
          && data.status == 'pending' && data.decidedBy == null && data.decisionComment == null;
      }

      allow get: if mayGet();
      allow list: if mayList();
      allow create: if isNew(request.resource.data);
      allow update: if isOwner(resource.data) && changed().hasOnly(['status'])
        && resource.data.status == 'pending' && request.resource.data.status == 'withdrawn';
    }

    match /trimmingSessions/{sessionId} {
      function isValid(data) {
        return isOwnUnlockedWork(data, sessionId)
          && hasExactly(data, ['id', 'workerId', 'farmId', 'scheduleEntryId', 'date', 'status',
            'rowIds', 'cowCount', 'blockCount', 'bandageCount', 'locked', 'createdAt', 'updatedAt'])
          && data.status in ['open', 'finished'] && data.createdAt is timestamp
          && data.rowIds is list && data.cowCount == data.rowIds.size()
          && isIntBetween(data.cowCount, data.status == 'open' ? 0 : 1, 2000)
          && isIntBetween(data.blockCount, 0, 4 * data.cowCount)
          && isIntBetween(data.bandageCount, 0, data.cowCount);
      }

      allow get: if mayGet();
      allow list: if mayList();
      allow create: if isValid(request.resource.data);
      allow update: if isValid(request.resource.data)
        && changed().hasOnly(
          ['status', 'rowIds', 'cowCount', 'blockCount', 'bandageCount', 'updatedAt'])
        && (resource.data.status == 'open' || request.resource.data.status == 'finished');
      allow delete: if isOwner(resource.data) && resource.data.locked == false
        && resource.data.cowCount == 0;

      match /treatedCows/{rowId} {
        function sessionPath() {
          return /databases/$(database)/documents/trimmingSessions/$(sessionId);
        }

        // A row exists exactly when its session lists it, which keeps cowCount true.
        function sessionAgrees(isListed) {
          let session = getAfter(sessionPath()).data;
          return isOwner(session) && session.locked == false
            && (rowId in session.rowIds) == isListed;
        }

        function isValidCow(data) {
          return hasExactly(data, ['id', 'sessionId', 'cowId', 'claws', 'findings', 'blockedClaws',
              'bandage', 'lameScore', 'note', 'recordedAt', 'updatedAt'])
            && data.id == rowId && data.sessionId == sessionId
            && data.cowId.matches('[A-Z0-9]{4,15}|[0-9]{1,3}')
            && isSubset(data.claws, ['LF', 'RF', 'LH', 'RH'])
            && isSubset(data.blockedClaws, data.claws)
            && (data.findings == ['none'] || (data.findings.size() > 0 && isSubset(data.findings,
              ['digital_dermatitis', 'sole_ulcer', 'white_line_disease',
                'interdigital_hyperplasia', 'heel_erosion'])))
            && data.bandage is bool && isIntBetween(data.lameScore, 1, 5) && isNote(data.note)
            && data.recordedAt is timestamp && data.updatedAt is timestamp;
        }

        allow read: if hasRole('planner') || (exists(sessionPath())
          ? isOwner(get(sessionPath()).data)
          : resource == null && hasRole('worker'));
        allow create, update: if sessionAgrees(true) && isValidCow(request.resource.data);
        allow delete: if sessionAgrees(false);
      }
    }

    match /feedingRecords/{recordId} {
      // workedMinutes = round((endAt - startAt - pausedSeconds) / 60), half up.
      function hasRightMinutes(data) {
        let workedMs = data.endAt.toMillis() - data.startAt.toMillis() - data.pausedSeconds * 1000;
        return data.endAt > data.startAt && workedMs >= 0
          && isIntBetween(workedMs - data.workedMinutes * 60000, -30000, 29999);
      }

      function isValid(data) {
        return isOwnUnlockedWork(data, recordId)
          && hasExactly(data, ['id', 'workerId', 'farmId', 'scheduleEntryId', 'date',
            'isContractFeeding', 'mixedSilagePit', 'startAt', 'endAt', 'pauses', 'pausedSeconds',
            'workedMinutes', 'clockWentBack', 'note', 'status', 'locked', 'updatedAt'])
          && data.isContractFeeding is bool && data.clockWentBack is bool
          && data.startAt is timestamp && isNote(data.note)
          && data.pauses is list && data.pauses.size() <= 100
          && data.pausedSeconds is int && data.pausedSeconds >= 0 && data.workedMinutes is int
          && (data.mixedSilagePit == null
            ? !data.isContractFeeding || data.status != 'stopped'
            : data.isContractFeeding && data.mixedSilagePit is bool)
          && (data.status == 'stopped'
            ? hasRightMinutes(data)
            : data.status in ['running', 'paused'] && data.endAt == null
              && data.workedMinutes == 0);
      }

      allow get: if mayGet();
      allow list: if mayList();
      allow create: if isValid(request.resource.data);
      allow update: if isValid(request.resource.data)
        && !changed().hasAny(
          ['workerId', 'farmId', 'scheduleEntryId', 'isContractFeeding', 'locked'])
        && (resource.data.status != 'stopped' || request.resource.data.status == 'stopped');
    }
  }
}
