// Package postgrestest gives each test an empty schema in the database airmark_test, on the server
// of DATABASE_URL or else on the local one.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const databaseName = "airmark_test"

var getDatabaseURL = sync.OnceValues(createDatabase)

// CreateSchema returns a connection URL whose search path is a new schema, dropped after the test.
func CreateSchema(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := getDatabaseURL()
	if err != nil {
		tb.Fatalf("this test needs PostgreSQL; start it or set DATABASE_URL: %v", err)
	}

	schemaName := "test_" + strings.ToLower(rand.Text())
	query := databaseURL.Query()
	query.Set("search_path", schemaName)
	databaseURL.RawQuery = query.Encode()

	if err := executeStatement(databaseURL, "CREATE SCHEMA "+schemaName); err != nil {
		tb.Fatalf("create schema: %v", err)
	}
	tb.Cleanup(func() {
		if err := executeStatement(databaseURL, "DROP SCHEMA "+schemaName+" CASCADE"); err != nil {
			tb.Errorf("drop schema: %v", err)
		}
	})
	return databaseURL.String()
}

// Connect opens a connection that is closed after the test.
func Connect(tb testing.TB, databaseURL string) *pgx.Conn {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	if err != nil {
		tb.Fatalf("connect to PostgreSQL: %v", err)
	}
	tb.Cleanup(func() { _ = conn.Close(context.Background()) })
	return conn
}

func createDatabase() (url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil {
		return url.URL{}, errors.New("DATABASE_URL is not a URL")
	}
	databaseURL.Path = "/postgres"
	err = executeStatement(*databaseURL, "CREATE DATABASE "+databaseName+" ENCODING 'UTF8' TEMPLATE template0")
	if err != nil && !isDuplicateDatabase(err) {
		return url.URL{}, err
	}
	databaseURL.Path = "/" + databaseName
	return *databaseURL, nil
}

// isDuplicateDatabase includes the unique violation from two packages that create it at once.
func isDuplicateDatabase(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == pgerrcode.DuplicateDatabase || pgError.Code == pgerrcode.UniqueViolation)
}

func executeStatement(databaseURL url.URL, statement string) error {
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, statement)
	return errors.Join(err, conn.Close(ctx))
}
