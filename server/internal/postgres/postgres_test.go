package postgres

import (
	"context"
	"errors"
	"io/fs"
	"slices"
	"strings"
	"sync"
	"testing"

	"airmark/server/internal/auth"
	"airmark/server/internal/postgres/postgrestest"
	"airmark/server/migrations"
)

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
	user, err := store.CreateUser(t.Context(), "coach@example.com", "first hash", nil)
	requireNoError(t, err)
	return store, user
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

func TestOpenStopsConnectingWhenItsContextEnds(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := Open(ctx, postgrestest.CreateSchema(t), 1)

	if !errors.Is(err, context.Canceled) {
		t.Errorf("error = %v, expected context.Canceled", err)
	}
}

func TestInvalidURLErrorOmitsThePassword(t *testing.T) {
	t.Parallel()

	_, err := Open(t.Context(), "postgres://localhost:port/airmark?password=hunter2", 1)

	if err == nil || strings.Contains(err.Error(), "hunter2") {
		t.Errorf("error = %v, expected one without the password", err)
	}
}
