// Package postgres implements auth.Store and recordsync.Store on PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"airmark/server/migrations"
)

// Store is a connection pool to a migrated database.
type Store struct {
	pool *pgxpool.Pool
}

// Open applies the pending migrations and returns a pool of at most maxConnections.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*Store, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	poolConfig.MaxConns = maxConnections

	if err := applyMigrations(*poolConfig.ConnConfig); err != nil {
		return nil, fmt.Errorf("migrate database: %w", err)
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Ping checks that the database responds.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

// Close waits for the connections in use and closes the pool.
func (s *Store) Close() {
	s.pool.Close()
}

// runTransaction uses read committed whatever the database's default is: a statement that follows
// a row lock must see what the lock's previous holder committed.
func (s *Store) runTransaction(ctx context.Context, run func(pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, s.pool, pgx.TxOptions{IsoLevel: pgx.ReadCommitted}, run)
}

// applyMigrations holds an advisory lock, so several instances can start at once.
func applyMigrations(connConfig pgx.ConnConfig) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	db := stdlib.OpenDB(connConfig)
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return errors.Join(err, db.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
