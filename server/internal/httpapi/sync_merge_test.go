package httpapi_test

import (
	"testing"

	"airmark/server/internal/api"
)

func TestSecondPhonePullsEveryRecordTypeUnchangedInPushOrder(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	records := buildRecordOfEachType()

	server.signUp(coachEmail).pushChanges(records...)

	assertEqual(t, server.logInAsCoach().pullChanges(), records)
}

func TestPushResultIdentifiesTheAcknowledgedChange(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	result := coach.pushChanges(mergeFields(buildJump(), object{"id": lowUUID, "changeId": highUUID}))

	assertEqual(t, result.PushResults, []api.PushResult{{Type: "jump", ID: lowUUID, ChangeID: highUUID, Status: "applied"}})
}

func TestGreaterUpdatedAtThenChangeIDWins(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		storedTime, storedChangeID string
		pushedTime, pushedChangeID string
		expectedStatus             api.PushStatus
		expectedName               any
	}{
		"later updatedAt":   {baseTime, highUUID, laterTime, lowUUID, "applied", "Pushed"},
		"earlier updatedAt": {laterTime, lowUUID, baseTime, highUUID, "superseded", "Stored"},
		"greater changeId":  {baseTime, lowUUID, baseTime, highUUID, "applied", "Pushed"},
		"lesser changeId":   {baseTime, highUUID, baseTime, lowUUID, "superseded", "Stored"},
		"later updatedAt that sorts first as text": {
			"2026-03-02T15:00:00Z", highUUID, "2026-03-02T15:00:00.5Z", lowUUID, "applied", "Pushed",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			coach := startServer(t).signUp(coachEmail)
			stored := mergeFields(buildRoster(), object{"name": "Stored", "updatedAt": testCase.storedTime, "changeId": testCase.storedChangeID})
			pushed := mergeFields(stored, object{"name": "Pushed", "updatedAt": testCase.pushedTime, "changeId": testCase.pushedChangeID})
			coach.pushChanges(stored)

			result := coach.pushChanges(pushed)

			assertEqual(t, result.listStatuses(), []api.PushStatus{testCase.expectedStatus})
			assertEqual(t, coach.pullChanges()[0]["name"], testCase.expectedName)
		})
	}
}

func TestSupersededPushReceivesTheWinningVersion(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	older := buildRoster()
	newer := editRecord(older, object{"name": "Sprint Group"})
	coach.pushChanges(newer)

	result := coach.pushChanges(older)

	assertEqual(t, result.Changes, []object{newer})
}

func TestRepeatedRequestChangesNothing(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	jump := buildJump()
	first := coach.pushChanges(jump)

	repeated := coach.pushChanges(jump)

	assertEqual(t, repeated.Cursor, first.Cursor)
	assertEqual(t, coach.pullChanges(), []object{jump})
}

func TestPushReportsEachRecordsOwnStatus(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	storedJump := buildJump()
	coach.pushChanges(storedJump)

	result := coach.pushChanges(buildJump(), object{}, storedJump, buildSet())

	assertEqual(t, result.listStatuses(), []api.PushStatus{"applied", "rejected", "superseded", "applied"})
}

func TestTombstoneIsPulledByAPhoneThatHasTheRecord(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	jump := buildJump()
	cursor := coach.pushChanges(jump).Cursor
	tombstone := editRecord(jump, object{"deletedAt": laterTime})

	coach.pushChanges(tombstone)

	assertEqual(t, coach.syncFrom(cursor).Changes, []object{tombstone})
}

func TestNewerWriteUndoesADeletion(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	tombstone := mergeFields(buildJump(), object{"deletedAt": baseTime})
	restored := editRecord(tombstone, object{"deletedAt": nil})
	coach.pushChanges(tombstone)

	coach.pushChanges(restored)

	assertEqual(t, coach.pullChanges(), []object{restored})
}

func TestAccountCannotReadAnotherAccountsRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.signUp(coachEmail).pushChanges(buildRecordOfEachType()...)
	otherCoach := server.signUp(otherEmail)
	ownRecords := buildRecordOfEachType()
	otherCoach.pushChanges(ownRecords...)

	assertEqual(t, otherCoach.pullChanges(), ownRecords)
}

func TestAccountCannotChangeAnotherAccountsRecordsByID(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	records := buildRecordOfEachType()
	coach.pushChanges(records...)
	var tombstones []object
	for _, record := range records {
		tombstones = append(tombstones, editRecord(record, object{"deletedAt": laterTime, "ownerId": coach.User.ID}))
	}

	server.signUp(otherEmail).pushChanges(tombstones...)

	assertEqual(t, coach.pullChanges(), records)
}
