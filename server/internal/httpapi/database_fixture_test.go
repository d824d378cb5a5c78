package httpapi_test

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"airmark/server/internal/postgres/postgrestest"
)

// listTables returns the application's tables with users first, which the others reference.
func (s *testServer) listTables(conn *pgx.Conn) []string {
	s.t.Helper()
	rows, err := conn.Query(s.t.Context(), `
		SELECT tablename FROM pg_tables
		WHERE schemaname = current_schema() AND tablename <> 'schema_migrations'
		ORDER BY tablename <> 'users'`)
	requireNoError(s.t, err)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	requireNoError(s.t, err)
	return tables
}

// countRowsByTable leaves out the empty tables.
func (s *testServer) countRowsByTable() map[string]int {
	s.t.Helper()
	conn := postgrestest.Connect(s.t, s.databaseURL)
	rowCounts := map[string]int{}
	for _, table := range s.listTables(conn) {
		var rowCount int
		requireNoError(s.t, conn.QueryRow(s.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
		if rowCount > 0 {
			rowCounts[table] = rowCount
		}
	}
	return rowCounts
}

func (s *testServer) createBackup() (restoreBackup func()) {
	s.t.Helper()
	conn := postgrestest.Connect(s.t, s.databaseURL)
	executeForEachTable := func(statementFormat string) {
		for _, table := range s.listTables(conn) {
			_, err := conn.Exec(s.t.Context(), fmt.Sprintf(statementFormat, table))
			requireNoError(s.t, err)
		}
	}
	executeForEachTable("CREATE TEMPORARY TABLE backup_%[1]s AS TABLE %[1]s")
	return func() {
		executeForEachTable("DELETE FROM %[1]s; INSERT INTO %[1]s OVERRIDING SYSTEM VALUE TABLE backup_%[1]s")
	}
}

// lockAccount holds the account's row lock, as a slow request on another instance would.
func (s *testServer) lockAccount(userID string) pgx.Tx {
	s.t.Helper()
	tx, err := postgrestest.Connect(s.t, s.databaseURL).Begin(s.t.Context())
	requireNoError(s.t, err)
	_, err = tx.Exec(s.t.Context(), "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", userID)
	requireNoError(s.t, err)
	return tx
}

// waitForBlockedRequest returns once another connection waits for a lock that tx holds.
func (s *testServer) waitForBlockedRequest(tx pgx.Tx) {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), 30*time.Second)
	defer cancel()
	for isBlocked := false; !isBlocked; {
		requireNoError(s.t, tx.QueryRow(ctx, `
			SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))`,
		).Scan(&isBlocked))
	}
}
