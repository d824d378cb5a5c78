package postgres

import (
	"testing"

	"airmark/server/internal/api"
	"airmark/server/internal/postgres/postgrestest"
	"airmark/server/internal/recordsync"
)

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
