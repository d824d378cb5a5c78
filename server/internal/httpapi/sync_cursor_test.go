package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"airmark/server/internal/api"
)

func TestNewAccountGetsAReusableEmptyCursor(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	result := coach.syncFrom(coach.syncFrom(nil).Cursor)

	assertEqual(t, result, syncResponse{PushResults: []api.PushResult{}, Changes: []object{}, Cursor: &api.Cursor{}})
}

func TestPullReturnsOnlyRecordsAboveTheCursor(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	cursor := coach.pushChanges(buildRoster()).Cursor
	athlete := buildAthlete()
	coach.pushChanges(athlete)

	assertEqual(t, coach.syncFrom(cursor).Changes, []object{athlete})
}

func TestResponseOmitsTheRecordsThatTheRequestWrote(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	roster := buildRoster()
	coach.pushChanges(roster)

	result := coach.syncFrom(nil, buildAthlete())

	assertEqual(t, result.Changes, []object{roster})
}

func TestPullIsPagedBy1000RecordsAcrossTables(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	records := slices.Concat([]object{buildSet()}, buildJumps(1000), []object{buildAthlete()})
	coach.syncFrom(coach.pushChanges(records[:1000]...).Cursor, records[1000:]...)

	firstPage := coach.syncFrom(nil)
	secondPage := coach.syncFrom(firstPage.Cursor)

	assertEqual(t, listIDs(firstPage.Changes), listIDs(records[:1000]))
	assertEqual(t, listIDs(secondPage.Changes), listIDs(records[1000:]))
	assertEqual(t, []bool{firstPage.HasMore, secondPage.HasMore}, []bool{true, false})
}

func TestPulledPageEndsOnceItHolds4MiB(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	// Each athlete takes over 8,000 bytes, so 600 exceed 4 MiB.
	athletes := make([]object, 600)
	for index := range athletes {
		athletes[index] = mergeFields(buildAthlete(), object{"notes": strings.Repeat("🏐", 2000)})
	}
	coach.syncFrom(coach.pushChanges(athletes[:300]...).Cursor, athletes[300:]...)

	assertEqual(t, coach.syncFrom(nil).HasMore, true)
}

func TestCursorOfAPartialPullIsRefusedAfterARestoreDropsItsPush(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.syncFrom(coach.pushChanges(buildSet()).Cursor, buildJumps(1000)...)
	restoreBackup := server.createBackup()
	firstPage := coach.syncFrom(nil, buildJump())

	restoreBackup()

	coach.postSync(firstPage.Cursor).requireError(http.StatusConflict, "cursor_invalid")
}

func TestCursorFromAfterTheRestoredBackupIsRefused(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	coach.pushChanges(buildRoster())
	restoreBackup := server.createBackup()
	staleCursor := coach.pushChanges(buildAthlete()).Cursor

	restoreBackup()
	// This push reuses the stale cursor's version and passes it.
	coach.pushChanges(buildJumps(3)...)

	coach.postSync(staleCursor).requireError(http.StatusConflict, "cursor_invalid")
}

func TestCursorFromBeforeTheRestoredBackupStaysValid(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	cursor := coach.pushChanges(buildRoster()).Cursor
	restoreBackup := server.createBackup()
	coach.pushChanges(buildAthlete())
	jump := buildJump()

	restoreBackup()
	coach.pushChanges(jump)

	assertEqual(t, coach.syncFrom(cursor).Changes, []object{jump})
}

func TestRequestWithAnInvalidCursorStoresNothing(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	coach.postSync(&api.Cursor{CheckpointID: new(lowUUID)}, buildJump()).requireStatus(http.StatusConflict)

	assertEqual(t, coach.pullChanges(), []object{})
}

func TestCursorOfAnotherAccountIsRefused(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	cursor := server.signUp(coachEmail).pushChanges(buildRoster()).Cursor

	server.signUp(otherEmail).postSync(cursor).requireError(http.StatusConflict, "cursor_invalid")
}

func TestCursorAheadOfItsCheckpointIsRefused(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	cursor := coach.pushChanges(buildRoster()).Cursor

	cursor.SyncVersion++

	coach.postSync(cursor).requireError(http.StatusConflict, "cursor_invalid")
}

func TestCursorWithAVersionButNoCheckpointIsRefused(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)

	coach.postSync(&api.Cursor{SyncVersion: 1}).requireError(http.StatusConflict, "cursor_invalid")
}

// A phone that is killed after storing checkpointId and before syncVersion sends such a cursor.
func TestCursorBehindItsCheckpointPullsFromItsVersion(t *testing.T) {
	t.Parallel()
	coach := startServer(t).signUp(coachEmail)
	roster := buildRoster()
	checkpointID := coach.pushChanges(roster).Cursor.CheckpointID

	result := coach.syncFrom(&api.Cursor{SyncVersion: 0, CheckpointID: checkpointID})

	assertEqual(t, result.Changes, []object{roster})
}
