package postgres

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"airmark/server/internal/api"
	"airmark/server/internal/postgres/postgrestest"
	"airmark/server/internal/recordsync"
)

const timestamp = "2026-03-02T15:00:00.000Z"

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

func TestPageReadsFewRowsWhenThePlannerOverestimatesIndexScans(t *testing.T) {
	t.Parallel()
	ctx := t.Context()
	store, user := openStoreWithUser(t, postgrestest.CreateSchema(t)+"&random_page_cost=1000")
	_, err := store.pool.Exec(ctx, `
		INSERT INTO rosters (owner_id, id, version, updated_at, change_id, name, created_at)
		SELECT $1, gen_random_uuid(), version, now(), $1, 'Sprint Group', now()
		FROM generate_series(1, 1000) AS version`,
		user.ID)
	requireNoError(t, err)

	var readRowCount int
	requireNoError(t, store.WithAccountLock(ctx, user.ID, func(tx recordsync.Transaction, _ api.Cursor) error {
		if _, err := tx.ListChanges(ctx, recordsync.PageQuery{MaxVersion: 1000, MaxRecords: 10, MaxBytes: 1 << 20}); err != nil {
			return err
		}
		return tx.(accountTransaction).tx.QueryRow(ctx, `
			SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relid = 'rosters'::regclass`,
		).Scan(&readRowCount)
	}))

	if readRowCount > 100 {
		t.Errorf("read row count = %d, expected at most 100", readRowCount)
	}
}
