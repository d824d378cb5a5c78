package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"airmark/server/internal/httpapi"
	"airmark/server/internal/postgres/postgrestest"
)

func TestPullDuringConcurrentPushesOnTwoInstancesSeesEachRecordOnce(t *testing.T) {
	t.Parallel()
	firstServer := startServer(t)
	reader := firstServer.signUp(coachEmail)
	writers := []client{firstServer.logInAsCoach(), startServerOnDatabase(t, firstServer.databaseURL).logInAsCoach()}
	jumps := buildJumps(40)

	var completedPushCount atomic.Int64
	for index, jump := range jumps {
		go func() {
			defer completedPushCount.Add(1)
			assertEqual(t, writers[index%2].postSync(nil, jump).status, http.StatusOK)
		}()
	}
	var page syncResponse
	var pulledIDs []string
	for isLastPull := false; !isLastPull; {
		isLastPull = completedPushCount.Load() == int64(len(jumps))
		page = reader.syncFrom(page.Cursor)
		pulledIDs = append(pulledIDs, listIDs(page.Changes)...)
	}

	assertEqual(t, slices.Sorted(slices.Values(pulledIDs)), slices.Sorted(slices.Values(listIDs(jumps))))
}

func TestPushWaitsForAnotherInstanceWhateverTheDefaultIsolation(t *testing.T) {
	t.Parallel()
	server := startServerOnDatabase(t, postgrestest.CreateSchema(t)+"&default_transaction_isolation=serializable")
	coach := server.signUp(coachEmail)
	otherPush := server.lockAccount(coach.User.ID)
	var result response
	var push sync.WaitGroup
	push.Go(func() { result = coach.postSync(nil, buildJump()) })
	server.waitForBlockedRequest(otherPush)

	_, err := otherPush.Exec(t.Context(), "UPDATE users SET sync_version = 1")
	requireNoError(t, err)
	requireNoError(t, otherPush.Commit(t.Context()))
	push.Wait()

	result.requireStatus(http.StatusOK)
}

func TestBlockedAccountLeavesConnectionsForOtherAccounts(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	blockedCoach := server.signUp(coachEmail)
	otherCoach := server.signUp(otherEmail)
	lock := server.lockAccount(blockedCoach.User.ID)
	var blockedRequests sync.WaitGroup
	for range 3 * maxConnections {
		blockedRequests.Go(func() { assertEqual(t, blockedCoach.postSync(nil).status, http.StatusOK) })
	}
	server.waitForBlockedRequest(lock)

	for range 3 * maxConnections {
		assertEqual(t, otherCoach.postSync(nil, buildJump()).status, http.StatusOK)
	}

	requireNoError(t, lock.Rollback(t.Context()))
	blockedRequests.Wait()
}

func TestRequestPastItsDeadlineGets503(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	shortTimeoutServer := startServerOnDatabase(t, server.databaseURL, func(options *httpapi.Options) {
		options.RequestTimeout = 50 * time.Millisecond
	})

	server.lockAccount(coach.User.ID)

	shortTimeoutServer.postEmptySync(coach.Token).requireError(http.StatusServiceUnavailable, "unavailable")
}

func TestPushDuringAccountDeletionGets401(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	coach := server.signUp(coachEmail)
	deletion := server.lockAccount(coach.User.ID)
	var result response
	var push sync.WaitGroup
	push.Go(func() { result = coach.postSync(nil, buildJump()) })
	server.waitForBlockedRequest(deletion)

	_, err := deletion.Exec(t.Context(), "DELETE FROM users")
	requireNoError(t, err)
	requireNoError(t, deletion.Commit(t.Context()))
	push.Wait()

	result.requireError(http.StatusUnauthorized, "unauthorized")
}
