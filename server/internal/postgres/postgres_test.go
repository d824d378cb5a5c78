package postgres

import (
	"errors"
	"io/fs"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"airmark/server/internal/api"
	"airmark/server/internal/auth"
	"airmark/server/internal/postgres/postgrestest"
	"airmark/server/internal/recordsync"
	"airmark/server/migrations"
)

const timestamp = "2026-03-02T15:00:00.000Z"

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

func openStoreWithUser(t *testing.T, databaseURL string) (*Store, auth.User) {
	t.Helper()
	store, err := Open(t.Context(), databaseURL, 2)
	requireNoError(t, err)
	t.Cleanup(store.Close)
	user, err := store.CreateUser(t.Context(), "coach@example.com", "first hash")
	requireNoError(t, err)
	return store, user
}

// listPageOfThreeRosters stores rosters at versions 1 to 3 and returns the page that query selects.
func listPageOfThreeRosters(t *testing.T, databaseURL string, query recordsync.PageQuery) recordsync.Page {
	t.Helper()
	store, user := openStoreWithUser(t, databaseURL)
	var records []recordsync.VersionedRecord
	for index := range int64(3) {
		syncFields := api.SyncFields{ID: uuid.NewString(), ChangeID: uuid.NewString(), UpdatedAt: timestamp}
		roster := api.Roster{SyncFields: syncFields, Name: "Sprint Group", CreatedAt: timestamp}
		records = append(records, recordsync.VersionedRecord{Type: "roster", Record: roster, Version: index + 1})
	}

	var page recordsync.Page
	requireNoError(t, store.WithAccountLock(t.Context(), user.ID, func(tx recordsync.Transaction, _ api.Cursor) (err error) {
		if _, err := tx.UpsertRecords(t.Context(), records); err != nil {
			return err
		}
		page, err = tx.ListChanges(t.Context(), query)
		return err
	}))
	return page
}

func TestPageEndsAtItsLimits(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		maxRecords, maxBytes int
		expectedLastVersion  int64
		expectedHasMore      bool
	}{
		"record limit below the count":    {2, 1 << 20, 2, true},
		"record limit equal to the count": {3, 1 << 20, 3, false},
		"byte limit below one record":     {3, 1, 1, true},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			query := recordsync.PageQuery{MaxVersion: 3, MaxRecords: testCase.maxRecords, MaxBytes: testCase.maxBytes}

			page := listPageOfThreeRosters(t, postgrestest.CreateSchema(t), query)

			if page.LastVersion != testCase.expectedLastVersion || page.HasMore != testCase.expectedHasMore {
				t.Errorf("LastVersion, HasMore = %d, %t; expected %d, %t",
					page.LastVersion, page.HasMore, testCase.expectedLastVersion, testCase.expectedHasMore)
			}
		})
	}
}

func TestTimestampsStayUTCInAnyDatabaseTimeZone(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateSchema(t) + "&timezone=Asia/Kathmandu"

	page := listPageOfThreeRosters(t, databaseURL, recordsync.PageQuery{MaxVersion: 3, MaxRecords: 1, MaxBytes: 1})

	if change := string(page.Changes[0]); strings.Count(change, timestamp) != 2 {
		t.Errorf("change = %s, expected updatedAt and createdAt of %s", change, timestamp)
	}
}

func TestSessionIsNotCreatedForAReplacedPassword(t *testing.T) {
	t.Parallel()
	store, user := openStoreWithUser(t, postgrestest.CreateSchema(t))
	requireNoError(t, store.ChangePassword(t.Context(), auth.Identity{User: user, SessionID: uuid.NewString()}, "second hash"))

	_, err := store.CreateSession(t.Context(), user, time.Now(), time.Now().Add(time.Hour))

	if !errors.Is(err, auth.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestPasswordIsNotChangedFromAReplacedPassword(t *testing.T) {
	t.Parallel()
	store, user := openStoreWithUser(t, postgrestest.CreateSchema(t))
	identity := auth.Identity{User: user, SessionID: uuid.NewString()}
	requireNoError(t, store.ChangePassword(t.Context(), identity, "second hash"))

	err := store.ChangePassword(t.Context(), identity, "third hash")

	if !errors.Is(err, auth.ErrNotFound) {
		t.Errorf("error = %v, expected ErrNotFound", err)
	}
}

func TestInstancesCanMigrateConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateSchema(t)

	var instances sync.WaitGroup
	for range 3 {
		instances.Go(func() {
			store, err := Open(t.Context(), databaseURL, 1)
			if err != nil {
				t.Errorf("open store: %v", err)
				return
			}
			store.Close()
		})
	}
	instances.Wait()
}

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateSchema(t)
	openStoreWithUser(t, databaseURL)
	conn := postgrestest.Connect(t, databaseURL)
	fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
	requireNoError(t, err)

	for _, fileName := range slices.Backward(fileNames) {
		statements, err := migrations.Files.ReadFile(fileName)
		requireNoError(t, err)
		_, err = conn.Exec(t.Context(), string(statements))
		requireNoError(t, err)
	}

	var tables []string
	requireNoError(t, conn.QueryRow(t.Context(),
		"SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = current_schema()").Scan(&tables))
	if !slices.Equal(tables, []string{"schema_migrations"}) {
		t.Errorf("tables = %v, expected only schema_migrations", tables)
	}
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	t.Parallel()

	_, err := Open(t.Context(), "postgres://localhost:port/airmark?password=hunter2", 1)

	if err == nil || strings.Contains(err.Error(), "hunter2") {
		t.Errorf("error = %v, expected one without the password", err)
	}
}
