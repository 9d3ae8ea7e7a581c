rules_version = '2';

// Anything that is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Membership

    // Reads the document and not the token's claims, so that deactivation is immediate.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember() {
      return request.auth != null && getCaller().active;
    }

    function isActiveIn(user, orgId) {
      return user.active && user.orgId == orgId;
    }

    function isMemberOf(orgId) {
      return request.auth != null && isActiveIn(getCaller(), orgId);
    }

    function isActiveWithRole(user, orgId, roles) {
      return isActiveIn(user, orgId) && user.roles.hasAny(roles);
    }

    function hasAnyRole(orgId, roles) {
      return request.auth != null && isActiveWithRole(getCaller(), orgId, roles);
    }

    function isJobReader(orgId) {
      return hasAnyRole(orgId, ['operator', 'expert', 'manager']);
    }

    // Lets the app distinguish a missing document from a denied one.
    function canGetMissingDocument() {
      return resource == null && isMember();
    }

    // The SDK sends a write again when its acknowledgement is lost.
    function isReplay() {
      return resource != null && request.resource.data == resource.data;
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Values

    function hasExactKeys(value, keys) {
      return value.keys().toSet() == keys.toSet();
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNullableNumber(value) {
      return value == null || value is number;
    }

    // Rules have no loops, so the items are joined and matched at once. Splitting the result
    // restores `items` only if each is a string without the separator. The `end` sentinel
    // preserves trailing empty items.
    function isStringList(value, maxCount, itemPattern) {
      let items = value.concat(['end']);
      let joined = items.join('\u0000');
      return value.size() <= maxCount
        && joined.split('\\x00') == items
        && joined.matches('(?:' + itemPattern + '\\x00)*end');
    }

    function isTextList(value, maxCount, maxLength) {
      return isStringList(value, maxCount, '[^\\x00]{0,' + string(maxLength) + '}');
    }

    function getMediaKeyPattern(orgId, purposes, extensions) {
      return orgId + '/[\\w-]{1,128}/(?:' + purposes + ')/[\\w-]{1,128}\\.(?:' + extensions + ')';
    }

    function isPoint(point) {
      return point.size() == 3 && point.x is number && point.y is number && point.z is number;
    }

    function isRotation(rotation) {
      return rotation.size() == 4
        && rotation.x is number
        && rotation.y is number
        && rotation.z is number
        && rotation.w is number;
    }

    // Team

    match /organisations/{orgId} {
      allow get: if hasAnyRole(orgId, ['admin']);
    }

    match /invites/{inviteId} {
      allow read: if hasAnyRole(resource.data.orgId, ['admin']);
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return isText(user.displayName, 80)
          && user.displayName.trim() != ''
          && user.language in ['en', 'es'];
      }

      allow get: if isCaller(userId);
      allow read: if isMemberOf(resource.data.orgId);
      allow update: if isCaller(userId)
        && resource.data.active
        && changesOnly(['displayName', 'language'])
        && isValidProfile(request.resource.data);
    }

    match /presence/{userId} {
      function isValidPresence(presence) {
        return presence.keys().hasOnly(['orgId', 'lastSeenAt', 'isAvailableForCalls'])
          && presence.lastSeenAt == request.time
          && presence.get('isAvailableForCalls', true) is bool;
      }

      allow get: if canGetMissingDocument();
      allow read: if isMemberOf(resource.data.orgId);
      allow create, update: if isCaller(userId)
        && isMemberOf(request.resource.data.orgId)
        && isValidPresence(request.resource.data);
    }

    // Equipment and media

    match /sites/{siteId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /equipment/{equipmentId} {
      allow get: if canGetMissingDocument();
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /spatialMaps/{spatialMapId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /media/{mediaId} {
      // The id starts with the orgId, so a listener can wait for an upload to be confirmed.
      allow get: if resource == null && isMemberOf(mediaId.split(':')[0]);
      allow read: if isMemberOf(resource.data.orgId);
    }

    // Procedures

    // A request may look up 20 distinct documents. A save of any size looks up at most the
    // caller, the equipment and the procedure.
    match /procedures/{procedureId} {
      function getProcedurePath() {
        return /databases/$(database)/documents/procedures/$(procedureId);
      }

      function isAuthor(procedure) {
        return isCaller(procedure.authorId) && hasAnyRole(procedure.orgId, ['expert']);
      }

      function isValidPrerequisites(prerequisites) {
        return prerequisites.size() == 3
          && isTextList(prerequisites.tools, 30, 80)
          && isTextList(prerequisites.parts, 30, 80)
          && isTextList(prerequisites.protectiveEquipment, 30, 80);
      }

      function getDraftKeys() {
        return [
          'title', 'prerequisites', 'stepCount', 'draftRevision', 'saveId', 'searchPrefixes',
          'updatedAt'
        ];
      }

      function isValidDraft(procedure, expectedDraftRevision) {
        return isText(procedure.title, 80)
          && isValidPrerequisites(procedure.prerequisites)
          && procedure.stepCount is int
          && procedure.stepCount >= 0
          && procedure.stepCount <= 200
          && procedure.draftRevision == expectedDraftRevision
          && isText(procedure.saveId, 128)
          && isTextList(procedure.searchPrefixes, 500, 12)
          && procedure.updatedAt is int;
      }

      function isValidNewProcedure(procedure) {
        let equipmentPath = /databases/$(database)/documents/equipment/$(procedure.equipmentId);
        return hasExactKeys(procedure, getDraftKeys().concat([
            'id', 'orgId', 'equipmentId', 'authorId', 'status', 'version', 'publishedDraftRevision'
          ]))
          && procedure.id == procedureId
          && procedure.status == 'draft'
          && procedure.version == 0
          && procedure.publishedDraftRevision == null
          && procedure.equipmentId is string
          && get(equipmentPath).data.orgId == procedure.orgId;
      }

      allow get: if canGetMissingDocument();
      allow read: if isMemberOf(resource.data.orgId);
      allow create: if isAuthor(request.resource.data)
        && isValidNewProcedure(request.resource.data)
        && isValidDraft(request.resource.data, 1);
      allow update: if isAuthor(resource.data)
        && changesOnly(getDraftKeys())
        && (isReplay() || isValidDraft(request.resource.data, resource.data.draftRevision + 1));

      match /steps/{stepId} {
        // Publishing identifies a draft by `draftRevision`, so no step changes without it.
        function changesDraftRevision() {
          let procedurePath = getProcedurePath();
          return !exists(procedurePath)
            || getAfter(procedurePath).data.draftRevision != get(procedurePath).data.draftRevision;
        }

        function isValidKeyframe(keyframe, orgId) {
          return keyframe.size() == 5
            && keyframe.pose.size() == 2
            && isPoint(keyframe.pose.position)
            && isRotation(keyframe.pose.rotation)
            && keyframe.verticalFovDeg is number
            && keyframe.width is number
            && keyframe.height is number
            && keyframe.mediaKey.matches(getMediaKeyPattern(orgId, 'keyframe|step', 'jpg'));
        }

        function isValidReading(reading) {
          return reading.size() == 3
            && isText(reading.unit, 16)
            && isNullableNumber(reading.min)
            && isNullableNumber(reading.max);
        }

        function isValidStep(step, procedure) {
          let mediaKeyPattern = getMediaKeyPattern(procedure.orgId, 'keyframe|step', 'jpg|mp4|mov');
          return hasExactKeys(step, [
              'id', 'orgId', 'procedureId', 'order', 'title', 'body', 'warning', 'anchor',
              'isAnchorConfirmed', 'keyframe', 'mediaKeys', 'evidenceRequired', 'reading'
            ])
            && step.id == stepId
            && step.orgId == procedure.orgId
            && step.procedureId == procedureId
            && step.order is int
            && step.order >= 1
            && step.order <= procedure.stepCount
            && isText(step.title, 80)
            && isText(step.body, 2000)
            && step.warning in ['none', 'caution', 'danger']
            && (step.anchor == null || isPoint(step.anchor))
            && step.isAnchorConfirmed is bool
            && (step.keyframe == null || isValidKeyframe(step.keyframe, procedure.orgId))
            && isStringList(step.mediaKeys, 6, mediaKeyPattern)
            && step.evidenceRequired in ['none', 'photo', 'video', 'note']
            && (step.reading == null || isValidReading(step.reading));
        }

        function canSaveStep(procedure) {
          return isAuthor(procedure)
            && (isReplay()
              || (changesDraftRevision() && isValidStep(request.resource.data, procedure)));
        }

        allow read: if isMemberOf(get(getProcedurePath()).data.orgId);
        allow create, update: if canSaveStep(getAfter(getProcedurePath()).data);
        allow delete: if isAuthor(getAfter(getProcedurePath()).data)
          && (resource == null || changesDraftRevision());
      }

      match /versions/{version} {
        allow read: if isMemberOf(get(getProcedurePath()).data.orgId);
      }
    }

    // Jobs

    function getJob(jobId) {
      return get(/databases/$(database)/documents/jobs/$(jobId)).data;
    }

    match /jobs/{jobId} {
      allow get: if canGetMissingDocument();
      allow read: if isJobReader(resource.data.orgId);

      match /{subcollection}/{documentId} {
        allow read: if subcollection in ['state', 'stepRuns', 'events']
          && isJobReader(getJob(jobId).orgId);
      }
    }

    match /evidence/{evidenceId} {
      allow read: if isJobReader(resource.data.orgId);
    }

    match /handoffs/{handoffId} {
      allow read: if isJobReader(resource.data.orgId);
    }

    match /messages/{messageId} {
      allow read: if isJobReader(resource.data.orgId);
    }

    match /threads/{threadId} {
      function isOwnThread() {
        return isCaller(resource.data.userId) && isJobReader(resource.data.orgId);
      }

      allow read: if isOwnThread();
      // The app also writes the `lastMessageId` that it showed, so a late write is denied instead of
      // marking a newer message as read.
      allow update: if isOwnThread()
        && changesOnly(['unreadCount'])
        && request.resource.data.unreadCount == 0;
    }

    match /notifications/{userId} {
      allow get: if isCaller(userId)
        && (canGetMissingDocument() || isMemberOf(resource.data.orgId));
    }

    // Training

    function isOwnRecord(record) {
      return isCaller(record.userId) && isMemberOf(record.orgId);
    }

    function canReadTraining(record) {
      return hasAnyRole(record.orgId, ['manager']) || isOwnRecord(record);
    }

    match /trainingAssignments/{assignmentId} {
      allow read: if canReadTraining(resource.data);
    }

    match /trainingRuns/{runId} {
      function isCount(value) {
        return value is int && value >= 0;
      }

      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][\\w-]{0,127}');
      }

      function hasValidScore(run) {
        let points = 100 - 10 * run.wrongTapCount - 5 * run.hintCount;
        return isCount(run.wrongTapCount)
          && isCount(run.hintCount)
          && run.score == (points > 0 ? points : 0);
      }

      function matchesVersion(run) {
        let version = get(/databases/$(database)/documents/procedures/$(run.procedureId)/versions/$(string(run.procedureVersion))).data;
        return version.orgId == run.orgId
          && run.completedStepCount <= version.steps.size()
          && run.isFinished == (run.completedStepCount == version.steps.size());
      }

      // `completedAt` is not compared with the server's time, because a device with a wrong clock
      // could then never send its run.
      function isValidRun(run) {
        return hasExactKeys(run, [
            'id', 'orgId', 'userId', 'procedureId', 'procedureVersion', 'assignmentId', 'score',
            'wrongTapCount', 'hintCount', 'completedStepCount', 'isFinished', 'durationSec',
            'completedAt'
          ])
          && run.id == runId
          && isId(run.procedureId)
          && (run.assignmentId == null || isId(run.assignmentId))
          && isCount(run.procedureVersion)
          && isCount(run.completedStepCount)
          && isCount(run.durationSec)
          && isCount(run.completedAt)
          && run.completedAt <= timestamp.date(2200, 1, 1).toMillis()
          && hasValidScore(run)
          && matchesVersion(run);
      }

      allow read: if canReadTraining(resource.data);
      allow create: if isOwnRecord(request.resource.data) && isValidRun(request.resource.data);
      allow update: if isOwnRecord(resource.data) && isReplay();
    }

    // Calls

    match /helpCalls/{callId} {
      allow read: if isJobReader(resource.data.orgId);

      match /signalingMessages/{messageId} {
        function getCall() {
          return get(/databases/$(database)/documents/helpCalls/$(callId)).data;
        }

        function isParticipant(call) {
          return isJobReader(call.orgId) && request.auth.uid in call.participantIds;
        }

        // Peers accept media and annotations by this role, so a viewer must not claim another.
        function hasCallRole(call, role) {
          return (role == 'caller' && isCaller(call.callerId))
            || (role == 'expert' && isCaller(call.expertId))
            || (role == 'viewer' && request.auth.uid in call.viewerIds);
        }

        function isValidSignalingMessage(message, call) {
          return hasExactKeys(message, [
              'orgId', 'fromId', 'fromRole', 'toPeerId', 'sequenceNumber', 'payload'
            ])
            && message.orgId == call.orgId
            && isCaller(message.fromId)
            && hasCallRole(call, message.fromRole)
            && (message.toPeerId in ['caller', 'expert'] || message.toPeerId in call.viewerIds)
            && message.sequenceNumber is int
            && isText(message.payload, 65536);
        }

        function canSendMessage(message, call) {
          return isParticipant(call)
            && call.status in ['ringing', 'active']
            && isValidSignalingMessage(message, call);
        }

        // A speaker is addressed by role, and a viewer by user id.
        function getPeerId(call) {
          return isCaller(call.callerId) ? 'caller'
            : isCaller(call.expertId) ? 'expert' : request.auth.uid;
        }

        function canReadMessage(message, call) {
          return isParticipant(call) && message.toPeerId == getPeerId(call);
        }

        allow read: if canReadMessage(resource.data, getCall());
        allow create: if canSendMessage(request.resource.data, getCall());
        allow update: if isCaller(resource.data.fromId) && isReplay();
      }
    }

    // Metrics

    match /dailyMetrics/{metricsId} {
      allow read: if hasAnyRole(resource.data.orgId, ['manager']);
    }

    match /personMetrics/{metricsId} {
      allow read: if hasAnyRole(resource.data.orgId, ['manager']);
    }

    match /stepMetrics/{metricsId} {
      allow read: if hasAnyRole(resource.data.orgId, ['manager']);
    }

    match /siteMetrics/{siteId} {
      allow read: if hasAnyRole(resource.data.orgId, ['manager']);
    }
  }
}
